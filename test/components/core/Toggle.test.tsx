import { fireEvent, render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { Toggle } from '@/components/core/Toggle';

jest.mock('expo-haptics');

const onChange = jest.fn();

function pressToggle({ isDisabled = false } = {}) {
  render(<Toggle label="Push steps" isOn={false} isDisabled={isDisabled} onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Push steps' }));
}

afterEach(() => jest.clearAllMocks());

it('reports the opposite state when pressed', () => {
  pressToggle();

  expect(onChange).toHaveBeenCalledWith(true);
});

it('plays a light impact when pressed', () => {
  pressToggle();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

it('ignores a press when disabled', () => {
  pressToggle({ isDisabled: true });

  expect(onChange).not.toHaveBeenCalled();
});
