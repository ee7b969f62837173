import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

const isAndroid = Platform.OS === 'android';

/** Waits for the hub's name, which is the last of the screen's queries to resolve. */
async function renderSettings() {
  renderApp('/settings');
  await screen.findByText('Home');
}

beforeEach(() => app.connectHub(['steps']));

it('states the background timing of the platform', async () => {
  await renderSettings();

  expect(
    screen.getByText(isAndroid ? /about every 15 minutes/ : /hourly at most/),
  ).toBeOnTheScreen();
});

it('mentions voice only on iOS', async () => {
  await renderSettings();

  expect(screen.getByText(isAndroid ? 'Shortcuts' : 'Shortcuts and voice')).toBeOnTheScreen();
});

it('requests background access when background sync is turned on', async () => {
  await app.runtime.preferenceStore.commitChange(() => ({ backgroundEnabled: false }));
  await renderSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Background sync' }));
  await screen.findByRole('switch', { name: 'Background sync', checked: true });

  expect(app.healthStore.accessRequests).toEqual([{ includesBackground: true }]);
});

it('reports a setting that cannot be saved', async () => {
  await renderSettings();
  app.keyValueStorage.canWrite = false;

  fireEvent.press(screen.getByRole('switch', { name: 'Background sync' }));

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
});
