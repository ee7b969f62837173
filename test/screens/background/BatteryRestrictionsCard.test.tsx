import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { ToastProvider } from '@/components/core/Toast';
import { BatteryRestrictionsCard } from '@/screens/background/BatteryRestrictionsCard';
import { AppProviders } from '@/screens/navigation/AppProviders';

import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

async function renderCard() {
  render(
    <AppProviders runtime={app.runtime}>
      <ToastProvider>
        <BatteryRestrictionsCard />
      </ToastProvider>
    </AppProviders>,
  );
  await act(() => app.runtime.queryClient.refetchQueries());
}

it('is absent on a phone without restrictions', async () => {
  await renderCard();

  expect(screen.queryByText(/Keep syncing/i)).toBeNull();
});

describe('with two restrictions', () => {
  beforeEach(async () => {
    app.powerRestrictions.setRestriction('batteryOptimization', true);
    app.powerRestrictions.setRestriction('unusedApp', true);
    await renderCard();
  });

  it('opens the settings of the pressed one', async () => {
    fireEvent.press(await screen.findByText('Don’t pause when unused'));

    expect(app.powerRestrictions.openedSettings).toEqual(['unusedApp']);
  });

  it('marks the lifted one as done when the user returns', async () => {
    await screen.findByText('Allow battery use');

    await act(async () => {
      app.appState.setForeground(false);
      app.powerRestrictions.setRestriction('batteryOptimization', false);
      app.appState.setForeground(true);
    });

    expect(await screen.findAllByText('Done')).toHaveLength(1);
  });
});
