import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ADMIN_TOKEN } from '../../../dev/hub/tokens';
import { renderApp } from '../../support/renderApp';
import { app, hub } from '../../support/testAppFixture';

async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

beforeEach(() => app.runtime.connectHub({ kind: 'local', baseUrl: hub.url, token: ADMIN_TOKEN }));

it('requests background access together with read access for the selected metrics', async () => {
  renderApp('/');

  fireEvent.press(await screen.findByLabelText('Push Weight'));
  await pressText('Allow access');
  await screen.findByText('Continue');

  const read = ['steps', 'active_energy', 'heart_rate', 'sleep_duration'].map((key) => ({ key }));
  expect(app.healthStore.accessRequests).toMatchObject([{ read, includesBackground: true }]);
});

it('does not claim "Allowed" when the platform hides the answer', async () => {
  app.healthStore.setReadAccessDisclosed(false);
  renderApp('/');

  await pressText('Allow access');

  expect(await screen.findAllByText('Requested')).toHaveLength(5);
});

it('shows access that the user granted in the system settings', async () => {
  app.healthStore.setAccessDenied('weight', true);
  renderApp('/');
  await pressText('Allow access');
  await pressText('Open settings');

  app.healthStore.setAccessDenied('weight', false);
  await act(async () => app.appState.setForeground(true));

  await waitFor(() => expect(screen.getAllByText('Allowed')).toHaveLength(5));
});

it('offers to continue when the system prompt fails', async () => {
  jest.spyOn(app.healthStore, 'requestAccess').mockRejectedValue(new Error('Request failed'));
  renderApp('/');

  await pressText('Allow access');

  expect(await screen.findByText('Continue without access')).toBeOnTheScreen();
});

it('names the platform’s health store when it is missing', async () => {
  app.healthStore.setAvailability('missing');

  renderApp('/');

  const storeName = Platform.select({ ios: 'Apple Health', android: 'Health Connect' });
  expect(await screen.findByText(`${storeName} is not available`)).toBeOnTheScreen();
});
