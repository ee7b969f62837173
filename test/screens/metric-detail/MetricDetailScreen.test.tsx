import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from '../../support/renderApp';
import { app } from '../../support/testAppFixture';

beforeEach(() => app.runtime.setDemoMode(true));

it('explains an unknown metric key', async () => {
  renderApp('/metric/steps');
  await screen.findByText('Push to hub');

  act(() => router.navigate('/metric/cholesterol'));

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});

it('keeps the selected range when the Paywall closes over a deep link', async () => {
  renderApp('/metric/blood_oxygen');
  fireEvent.press(await screen.findByRole('radio', { name: '30 d' }));

  fireEvent.press(screen.getByRole('switch'));
  fireEvent.press(await screen.findByLabelText('Close'));

  expect(await screen.findByRole('radio', { name: '30 d' })).toBeChecked();
});
