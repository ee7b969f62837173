import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as illustration from '@/screens/welcome/OrbitIllustration';

import { renderApp } from '../support/renderApp';
import { app, setUpTestApp } from '../support/testAppFixture';

setUpTestApp();

afterEach(() => jest.restoreAllMocks());

it('explains an unknown route', async () => {
  renderApp('/');
  await screen.findByText('Try demo');

  act(() => router.navigate('/no-such-page'));

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

it('renders a screen again on a retry after it threw', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const renderIllustration = jest
    .spyOn(illustration, 'OrbitIllustration')
    .mockImplementation(() => {
      throw new Error('Render failed');
    });
  renderApp('/');
  await screen.findByText('Something went wrong');

  renderIllustration.mockRestore();
  fireEvent.press(screen.getByText('Try again'));

  expect(await screen.findByText('Try demo')).toBeOnTheScreen();
});

it('opens the privacy policy from a deep link before onboarding', async () => {
  renderApp('/privacy');

  expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

it.each(['/connect', '/settings'])(
  'shows Welcome for a deep link to %s before onboarding',
  async (path) => {
    renderApp(path);

    expect(await screen.findByText('Try demo')).toBeOnTheScreen();
  },
);

it('shows Welcome instead of resuming a setup after the disclaimer was unchecked', async () => {
  await app.connectHub();
  await app.runtime.connectionStore.commitChange(({ connection }) => ({
    connection: { ...connection!, isSetupComplete: false },
  }));
  await app.runtime.preferenceStore.commitChange(() => ({ disclaimerAcceptedAt: null }));
  await app.relaunchApp();

  renderApp('/');

  expect(await screen.findByText('Try demo')).toBeOnTheScreen();
});
