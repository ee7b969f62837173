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

function getDragGesture(region: 'header' | 'body') {
  return screen.UNSAFE_getAllByType(GestureDetector)[region === 'header' ? 0 : 1].props.gesture;
}

it('disables dragging by the body while it is scrolled', () => {
  renderSheet();

  fireEvent.scroll(screen.getByText('Body'), { nativeEvent: { contentOffset: { y: 40 } } });

  expect(getDragGesture('body').config.enabled).toBe(false);
});

it.each([
  { region: 'header', translationY: 150, velocityY: 0, expectedCallCount: 1 },
  { region: 'header', translationY: 30, velocityY: 1500, expectedCallCount: 1 },
  { region: 'header', translationY: 30, velocityY: 0, expectedCallCount: 0 },
  { region: 'body', translationY: 150, velocityY: 0, expectedCallCount: 1 },
] as const)(
  'calls onClose $expectedCallCount times after a $region drag of $translationY pt at $velocityY pt/s',
  async ({ region, expectedCallCount, ...dragEvent }) => {
    const onClose = renderSheet();
    const gesture = getDragGesture(region);

    fireGestureHandler(gesture, [{ state: State.ACTIVE }, { state: State.END, ...dragEvent }]);
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
  },
);
