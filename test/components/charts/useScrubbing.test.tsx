import { act, render } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useScrubbing } from '@/components/charts/useScrubbing';

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn() }));

const TARGETS = [10, 50].map((x) => ({ x, y: 0, width: 0, title: '' }));

function ScrubArea() {
  const { gesture } = useScrubbing(TARGETS);
  return (
    <GestureDetector gesture={gesture}>
      <View />
    </GestureDetector>
  );
}

it('plays one haptic for each target that a drag reaches', () => {
  render(<ScrubArea />);

  for (const x of [8, 12, 48, 52]) {
    act(() => fireGestureHandler(getByGestureTestId('chart-drag'), [{ x }]));
  }

  expect(selectionAsync).toHaveBeenCalledTimes(2);
});
