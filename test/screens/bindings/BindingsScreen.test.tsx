import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '../../support/renderApp';
import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

// Metro bundles the library's source. In its CommonJS build Babel does not find the worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

beforeEach(async () => {
  await app.buyPro();
  await app.connectHub();
  await app.saveBinding();
  renderApp('/bindings');
});

it('deletes a binding through the accessibility action of its card', async () => {
  const card = await screen.findByRole('button', { name: /^Bathroom scale\./ });

  fireEvent(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(
    await screen.findByText('“Bathroom scale” deleted. Its readings are kept.'),
  ).toBeOnTheScreen();
});

it("names the platform's health store", async () => {
  const expectedText = Platform.select({
    android: 'From your hub to Health Connect',
    default: 'From your hub to Health',
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
