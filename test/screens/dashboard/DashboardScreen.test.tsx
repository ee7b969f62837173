import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { Platform, RefreshControl } from 'react-native';

import * as metricLinkModule from '@/screens/dashboard/cards/MetricLink';
import { RecentRunsSheet } from '@/screens/dashboard/status/RecentRunsSheet';
import { SECOND_MS } from '@/time/durations';

import { renderApp } from '../../support/renderApp';
import { app, hub } from '../../support/testAppFixture';

jest.mock('expo-haptics');

// A card renders one link in each of its states.
const linkRenderSpy = jest.spyOn(metricLinkModule, 'MetricLink');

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

it('renders only the card of the pushed metric again', async () => {
  app.addSample('steps', 500);

  await act(() => app.advanceTime(SECOND_MS));
  await screen.findByLabelText('Steps: 2,500, Just now, Sent.');

  const renderedKeys = linkRenderSpy.mock.calls.map(([{ metric }]) => metric.key);
  expect(new Set(renderedKeys)).toEqual(new Set(['steps']));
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

    expect(screen.getByLabelText('Steps: 2,000, Just now, Sent.')).toBeOnTheScreen();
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

describe('the sheet of recent syncs', () => {
  it('turns background sync on', async () => {
    await act(() => app.runtime.preferenceStore.commitChange(() => ({ backgroundEnabled: false })));
    fireEvent.press(screen.getByText('Your home is up to date'));

    fireEvent.press(await screen.findByText('Turn on'));

    await waitFor(() => expect(app.backgroundScheduler.isEnabled).toBe(true));
  });

  it('opens the health settings when background access is off', async () => {
    app.healthStore.setBackgroundAccess(false);
    fireEvent.press(screen.getByText('Your home is up to date'));

    fireEvent.press(
      await within(screen.UNSAFE_getByType(RecentRunsSheet)).findByText('Open settings'),
    );

    expect(app.healthStore.openSettingsCount).toBe(1);
  });
});
