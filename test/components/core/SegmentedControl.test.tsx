import { fireEvent, render, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';

import { SegmentedControl } from '@/components/core/SegmentedControl';

jest.mock('expo-haptics');

const OPTIONS = [
  { value: 'day', label: '24 h' },
  { value: 'week', label: '7 d' },
];
const onChange = jest.fn();

function pressSegment(name: string) {
  render(<SegmentedControl label="Range" options={OPTIONS} value="day" onChange={onChange} />);
  fireEvent.press(screen.getByRole('radio', { name }));
}

afterEach(() => jest.clearAllMocks());

it('reports the value of another segment, with a selection haptic', () => {
  pressSegment('7 d');

  expect(onChange).toHaveBeenCalledWith('week');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('ignores a press on the selected segment', () => {
  pressSegment('24 h');

  expect(onChange).not.toHaveBeenCalled();
  expect(selectionAsync).not.toHaveBeenCalled();
});
