import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { FREE_METRICS } from '@/metrics/catalog';

import { NON_ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { renderApp } from '../../support/renderApp';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

beforeEach(() => app.startSetup());

it('requests background access together with read access for the selected metrics', async () => {
  renderApp('/');

  fireEvent.press(await screen.findByLabelText('Push Weight'));
  await pressText('Continue');
  await screen.findByText('Edit');

  const read = ['steps', 'active_energy', 'heart_rate', 'sleep_duration'].map((key) => ({ key }));
  expect(app.healthStore.accessRequests).toMatchObject([{ read, includesBackground: true }]);
});

it('does not claim "Allowed" when the platform hides the answer', async () => {
  app.healthStore.setReadAccessDisclosed(false);
  renderApp('/');

  await pressText('Continue');

  expect(await screen.findAllByText('Requested')).toHaveLength(5);
});

it('shows access that the user granted in the system settings', async () => {
  app.healthStore.setAccessDenied('weight', true);
  renderApp('/');
  await pressText('Continue');
  await pressText('Open settings');

  await act(async () => app.appState.setForeground(false));
  app.healthStore.setAccessDenied('weight', false);
  await act(async () => app.appState.setForeground(true));

  await waitFor(() => expect(screen.getAllByText('Allowed')).toHaveLength(5));
});

it('offers to continue when the system prompt fails', async () => {
  jest.spyOn(app.healthStore, 'requestAccess').mockRejectedValue(new Error('Request failed'));
  renderApp('/');

  await pressText('Continue');

  expect(await screen.findByText('Continue without access')).toBeOnTheScreen();
});

it('names the platform’s health store when it is missing', async () => {
  app.healthStore.setAvailability('missing');

  renderApp('/');

  const storeName = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });
  expect(await screen.findByText(`${storeName} is not available`)).toBeOnTheScreen();
});

it('offers the prompt again when no metric was allowed', async () => {
  for (const { key } of FREE_METRICS) app.healthStore.setAccessDenied(key, true);
  renderApp('/');
  await pressText('Continue');

  await pressText('Ask again');

  await waitFor(() => expect(app.healthStore.accessRequests).toHaveLength(2));
});

it.each([true, false])(
  'sets the device switch to %s like the hub’s mobile_app',
  async (hasMobileApp) => {
    hub.setMobileAppEnabled(hasMobileApp);
    await app.startSetup();

    renderApp('/');

    expect(
      await screen.findByRole('switch', {
        name: 'Add this phone to Home Assistant',
        checked: hasMobileApp,
      }),
    ).toBeOnTheScreen();
  },
);

it('warns a user who is not an administrator and turns the device off', async () => {
  await app.startSetup(NON_ADMIN_TOKEN);
  renderApp('/');

  fireEvent.press(await screen.findByRole('switch', { name: 'Add this phone to Home Assistant' }));

  expect(await screen.findByText('Nothing can be pushed')).toBeOnTheScreen();
});
