import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '@/components/core/TextField';

it('announces an error and its hint to screen readers', () => {
  render(
    <TextField label="Token" error={{ title: 'Token rejected', hint: 'Create a new one.' }} />,
  );

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Token rejected\nCreate a new one.',
  );
});

it('disables auto-correction and capitalization when monospaced', () => {
  render(<TextField label="Hub URL" isMono />);

  expect(screen.getByLabelText('Hub URL').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
  });
});
