import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

const APPLE_PATTERN = /Apple|App Store|iPhone|iOS|Siri/;
const GOOGLE_PATTERN = /Android|Google|Health Connect|Wear OS/;

it.each(['/privacy', '/terms'])('names only the phone’s own platform on %s', async (path) => {
  const [ownPattern, otherPattern] =
    Platform.OS === 'ios' ? [APPLE_PATTERN, GOOGLE_PATTERN] : [GOOGLE_PATTERN, APPLE_PATTERN];

  renderApp(path);
  await screen.findAllByText(ownPattern);

  expect(screen.queryAllByText(otherPattern)).toEqual([]);
});
