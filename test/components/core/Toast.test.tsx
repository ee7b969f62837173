import { act, screen } from '@testing-library/react-native';

import { Toast } from '@/components/core/Toast';

import { renderWithInsets } from '../renderWithInsets';

jest.useFakeTimers();

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

it('keeps its timeout running when onDismiss changes identity', () => {
  const onDismiss = jest.fn();
  renderWithInsets(<Toast message="Copied" onDismiss={jest.fn()} />);
  advanceTime(3000);

  screen.rerender(<Toast message="Copied" onDismiss={onDismiss} />);
  advanceTime(1000);

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

it('has a longer timeout when it offers an action', () => {
  const onDismiss = jest.fn();
  const action = { label: 'Undo', onPress: jest.fn() };
  renderWithInsets(<Toast message="Deleted" action={action} onDismiss={onDismiss} />);

  advanceTime(4000);

  expect(onDismiss).not.toHaveBeenCalled();
});
