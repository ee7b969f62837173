import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

const isAndroid = Platform.OS === 'android';

beforeEach(async () => {
  await app.buyPro();
  await app.startDemoMode();
  renderApp('/settings/shortcuts');
  await screen.findByText('Get latest heart rate');
});

it.each(['“Get my heart rate from Vitalume”', 'Open Shortcuts'])('shows %s only on iOS', (text) => {
  expect(screen.queryAllByText(text)).toHaveLength(isAndroid ? 0 : 1);
});

it('explains the Quick Settings tile only on Android', () => {
  expect(screen.queryAllByText('Quick Settings tile')).toHaveLength(isAndroid ? 1 : 0);
});

if (isAndroid) {
  it('pins a shortcut with its parameter', async () => {
    fireEvent.press(screen.getByLabelText('Pin to home screen: Get latest heart rate'));

    await waitFor(() =>
      expect(app.companionBridge.pinnedShortcuts).toEqual([
        {
          id: 'getLatestReading:heart_rate',
          label: 'Get latest heart rate',
          commandName: 'getLatestReading',
          commandJson: '{"name":"getLatestReading","metricKey":"heart_rate"}',
        },
      ]),
    );
  });
} else {
  it('opens the Shortcuts app', () => {
    jest.mocked(openURL).mockResolvedValue(true);

    fireEvent.press(screen.getByText('Open Shortcuts'));

    expect(openURL).toHaveBeenCalledWith('shortcuts://');
  });

  it('says where to get the Shortcuts app when it does not open', async () => {
    jest.mocked(openURL).mockRejectedValue(new Error('Unable to open URL: shortcuts://'));

    fireEvent.press(screen.getByText('Open Shortcuts'));

    expect(await screen.findByText(/Install it from the App Store/)).toBeOnTheScreen();
  });
}
