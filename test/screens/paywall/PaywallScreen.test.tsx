import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

async function openPaywall() {
  await app.startDemoMode();
  renderApp('/paywall');
  await screen.findByText('Buy for $9.99');
}

it('counts the metrics of the phone, not those of the demo', async () => {
  app.healthStore.setUnsupportedMetrics(['stand_time', 'body_mass_index', 'time_in_daylight']);

  await openPaywall();

  expect(screen.getByText('All 35 metrics')).toBeOnTheScreen();
});

it('promises voice commands only on iOS', async () => {
  await openPaywall();

  expect(screen.queryAllByText(/by voice/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
});

it('enables the binding that opened the Paywall once the purchase completes', async () => {
  await app.buyPro();
  await app.connectHub();
  await app.saveBinding({ enabled: false });
  await app.revokePro();
  renderApp('/bindings');

  fireEvent.press(await screen.findByRole('switch'));
  fireEvent.press(await screen.findByText('Buy for $9.99'));
  await screen.findByText('Pro is unlocked');
  fireEvent.press(screen.getByLabelText('Close'));

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  await act(() => app.waitUntilIdle());
});
