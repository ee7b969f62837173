import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { BottomSheet } from '@/components/core/BottomSheet';

import { renderWithInsets } from '../renderWithInsets';

jest.useFakeTimers();

function renderSheet() {
  const onClose = jest.fn();
  renderWithInsets(
    <BottomSheet isVisible title="New binding" closeLabel="Close" onClose={onClose}>
      <Text>Body</Text>
    </BottomSheet>,
  );
  return onClose;
}

it.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('calls onClose for %s', (_, eventName) => {
  const onClose = renderSheet();

  fireEvent(screen.getByText('Body'), eventName);

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('stays open when the parent declines to close', () => {
  const onClose = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Body')).toBeOnTheScreen();
});

it.each([
  { translationY: 150, velocityY: 0, expectedCallCount: 1 },
  { translationY: 30, velocityY: 1500, expectedCallCount: 1 },
  { translationY: 30, velocityY: 0, expectedCallCount: 0 },
])(
  'calls onClose $expectedCallCount times after a drag of $translationY pt at $velocityY pt/s',
  async ({ expectedCallCount, ...dragEvent }) => {
    const onClose = renderSheet();
    const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;

    fireGestureHandler(gesture, [{ state: State.ACTIVE }, { state: State.END, ...dragEvent }]);
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
