import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { AppProviders } from '@/screens/navigation/AppProviders';
import { FormSheet } from '@/screens/shared/discard';

import { app, setUpTestApp } from '../../support/testAppFixture';

setUpTestApp();

function closeSheet(hasUnsavedInput: boolean) {
  const onClose = jest.fn();
  render(
    <AppProviders runtime={app.runtime}>
      <FormSheet isVisible title="Name" hasUnsavedInput={hasUnsavedInput} onClose={onClose}>
        <Text>Body</Text>
      </FormSheet>
    </AppProviders>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  return onClose;
}

it('closes a sheet without unsaved input immediately', () => {
  expect(closeSheet(false)).toHaveBeenCalledTimes(1);
});

it.each([
  ['Discard', 1],
  ['Keep editing', 0],
])('after "%s", has called onClose %i times', (name, expectedCallCount) => {
  const onClose = closeSheet(true);

  fireEvent.press(screen.getByRole('button', { name }));

  expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
});
