import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { app } from '../../support/testAppFixture';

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
