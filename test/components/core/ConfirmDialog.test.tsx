import { fireEvent, screen } from '@testing-library/react-native';

import { ConfirmDialog } from '@/components/core/ConfirmDialog';

import { renderWithInsets } from '../renderWithInsets';

it("cancels for Android's back button", () => {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();
  renderWithInsets(
    <ConfirmDialog
      isVisible
      title="Clear the log?"
      description="This deletes every entry."
      confirmLabel="Clear"
      cancelLabel="Cancel"
      onConfirm={onConfirm}
      onCancel={onCancel}
    />,
  );

  fireEvent(screen.getByText('Clear the log?'), 'requestClose');

  expect(onCancel).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
