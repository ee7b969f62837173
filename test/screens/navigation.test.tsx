import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

it('explains an unknown route', async () => {
  renderApp('/no-such-page');

  expect(await screen.findByText('This page doesn’t exist')).toBeOnTheScreen();
});
