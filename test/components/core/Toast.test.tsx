import { act, fireEvent, renderHook, screen } from '@testing-library/react-native';

import { ToastProvider, useShowToast } from '@/components/core/Toast';

jest.useFakeTimers();

function advanceTime(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

function showToasts(...contents: Parameters<ReturnType<typeof useShowToast>>[0][]) {
  const { result } = renderHook(useShowToast, { wrapper: ToastProvider });
  act(() => contents.forEach(result.current));
}

function createUndoToast(message: string) {
  return { message, action: { label: `Undo ${message}`, onPress: jest.fn() } };
}

it.each([
  [{ message: 'Copied' }, 3999, 1],
  [{ message: 'Copied' }, 4000, 0],
  [createUndoToast('Deleted'), 9999, 1],
  [createUndoToast('Deleted'), 10_000, 0],
])('displays %j after %i ms %i times', (content, elapsedMs, expectedCount) => {
  showToasts(content);

  advanceTime(elapsedMs);

  expect(screen.queryAllByText(content.message)).toHaveLength(expectedCount);
});

it('replaces an earlier toast without an action', () => {
  showToasts({ message: 'Copied' }, { message: 'Saved' });

  expect(screen.queryByText('Copied')).toBeNull();
});

it('keeps the action of an earlier toast', () => {
  const firstToast = createUndoToast('Scale');
  showToasts(firstToast, createUndoToast('Cuff'));

  fireEvent.press(screen.getByText('Undo Scale'));

  expect(firstToast.action.onPress).toHaveBeenCalledTimes(1);
});

it('dismisses a toast when its action is pressed', () => {
  showToasts(createUndoToast('Scale'));

  fireEvent.press(screen.getByText('Undo Scale'));

  expect(screen.queryByText('Scale')).toBeNull();
});
