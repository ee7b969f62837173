import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform, RefreshControl } from 'react-native';

import { getDayStart } from '@/time/days';
import { DAY_MS, SECOND_MS } from '@/time/durations';

import { renderApp } from '../../support/renderApp';
import { app, hub, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

jest.mock('expo-haptics');

function getRefreshControl() {
  return screen.UNSAFE_getByType(RefreshControl);
}

async function waitForQueries() {
  await waitFor(() => expect(app.runtime.queryClient.isFetching()).toBe(0));
}

async function pullToRefresh() {
  fireEvent(getRefreshControl(), 'refresh');
  await act(() => app.waitUntilIdle());
  await waitForQueries();
}

beforeEach(async () => {
  app.addSample('steps', 2000);
  app.addSample('heart_rate', 68);
  await app.connectHub(['steps', 'heart_rate', 'sleep_duration', 'weight']);
  renderApp('/');
  await screen.findByLabelText('Heart rate: 68 bpm, Just now, Sent.');
  await waitForQueries();
  jest.clearAllMocks();
});

describe('pull-to-refresh', () => {
  it('pushes a new reading', async () => {
    app.addSample('steps', 500);

    await pullToRefresh();

    expect(app.getHubState('steps')).toBe('2500');
  });

  it('spins until the sync run ends', async () => {
    const releaseRequests = hub.holdRequests();
    fireEvent(getRefreshControl(), 'refresh');
    await screen.findByText('Syncing…');
    expect(getRefreshControl().props.refreshing).toBe(true);

    releaseRequests();

    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  });

  it.each([
    { httpStatus: null, expectedHaptic: 'success' },
    { httpStatus: 503, expectedHaptic: 'error' },
  ])(
    'plays the $expectedHaptic haptic with forced status $httpStatus',
    async ({ httpStatus, expectedHaptic }) => {
      hub.setForcedStatus(httpStatus);
      app.addSample('steps', 500);

      await pullToRefresh();

      expect(jest.mocked(notificationAsync).mock.calls).toEqual([[expectedHaptic]]);
    },
  );
});

describe('a card', () => {
  it('keeps its value while the phone is locked', async () => {
    app.healthStore.setDeviceLocked(true);

    await pullToRefresh();
    await screen.findByLabelText(/^Weight: Not read yet/);

    expect(screen.getByLabelText(/^Steps: 2,000, Just now, Waiting/)).toBeOnTheScreen();
  });

  it('displays "Skipped" and the reason for an implausible reading', async () => {
    app.addSample('weight', 708);

    await pullToRefresh();

    expect(
      await screen.findByLabelText(/^Weight: 708 kg, Just now, Skipped. Outside/),
    ).toBeOnTheScreen();
  });

  it("displays yesterday's total while today's is 0", async () => {
    await act(() => app.advanceTime(DAY_MS));

    expect(await screen.findByText('Yesterday 2,000')).toBeOnTheScreen();
  });

  it('displays "Paused" after Pro is lost', async () => {
    await act(async () => {
      await app.buyPro();
      await app.context.metrics.enablePushes(['distance']);
      await app.revokePro();
    });

    expect(await screen.findByLabelText(/^Distance: Paused/)).toBeOnTheScreen();
  });

  it('explains empty active energy with total calories only on Android', async () => {
    await act(() => app.context.metrics.enablePushes(['active_energy']));
    await screen.findByLabelText(/^Active energy: No data yet/);

    expect(screen.queryAllByText(/only total calories/)).toHaveLength(
      Platform.OS === 'android' ? 1 : 0,
    );
  });

  it('links to the health settings when access is denied', async () => {
    app.healthStore.setAccessDenied('steps', true);
    await pullToRefresh();
    await screen.findByLabelText('Steps: No access. Allow Steps in your health settings.');

    fireEvent.press(within(screen.getByTestId('metric-card-steps')).getByText('Open settings'));

    expect(app.healthStore.openSettingsCount).toBe(1);
  });

  it('links to the health settings without data only on iOS', () => {
    const card = within(screen.getByTestId('metric-card-weight'));

    expect(card.getByText('No data yet')).toBeOnTheScreen();
    expect(card.queryAllByText('Open settings')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });
});

it('changes the date at midnight', async () => {
  const { clock } = app;
  const midnight = getDayStart(clock.getTime(), clock.getTimeZone(), 1);
  await act(() => app.advanceTime(midnight - clock.getTime() - SECOND_MS));

  await act(() => app.advanceTime(SECOND_MS));

  expect(screen.getByText('Saturday, January 9')).toBeOnTheScreen();
});
