import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../support/renderApp';

it('explains an unknown route', async () => {
  renderApp('/');
  await screen.findByText('Try demo');

  act(() => router.navigate('/no-such-page'));

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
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
