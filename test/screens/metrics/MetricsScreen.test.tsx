import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../support/renderApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

it('counts all 38 metrics as pushing in demo mode without Pro', async () => {
  await app.startDemoMode();

  renderApp('/metrics');

  expect(await screen.findByText('38 of 38 pushing')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Push Distance' })).toBeChecked();
});

it('enables the supported metrics of a category with one access request', async () => {
  app.healthStore.setUnsupportedMetrics(['stand_time']);
  await app.buyPro();
  await app.connectHub();
  renderApp('/metrics');

  fireEvent.press(await screen.findByLabelText('Turn on all: Activity'));
  await screen.findByText('7 of 38 pushing');
  await act(() => app.waitUntilIdle());

  expect(app.healthStore.accessRequests).toHaveLength(1);
});

it('displays the reason for a skipped reading in its row', async () => {
  app.addSample('steps', 9_000_000);
  await app.connectHub(['steps']);

  renderApp('/metrics');

  expect(await screen.findByLabelText(/^Steps. Skipped · Outside/)).toBeOnTheScreen();
});
