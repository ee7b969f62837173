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
  renderApp('vitalume://privacy');

  expect(await screen.findByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

it.each(['vitalume://connect', 'vitalume://settings'])(
  'shows Welcome for %s before onboarding',
  async (url) => {
    renderApp(url);

    expect(await screen.findByText('Try demo')).toBeOnTheScreen();
  },
);
