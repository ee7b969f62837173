import { screen, within } from '@testing-library/react-native';
import { Dimensions, ScrollView, Text } from 'react-native';

import { ToastProvider } from '@/components/core/Toast';
import { ScrollScreen } from '@/components/layout/ScrollScreen';

import { renderWithInsets } from '../renderWithInsets';

jest.mock('expo-router', () => ({ useIsFocused: () => true }));

function renderScrollContent(fontScale: number) {
  Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });
  renderWithInsets(
    <ToastProvider>
      <ScrollScreen footer={<Text>Footer</Text>}>
        <Text>Body</Text>
      </ScrollScreen>
    </ToastProvider>,
  );
  return within(screen.UNSAFE_getByType(ScrollView));
}

it('pins the footer at the default text size', () => {
  const scrollContent = renderScrollContent(1);

  expect(screen.getByText('Footer')).toBeOnTheScreen();
  expect(scrollContent.queryByText('Footer')).toBeNull();
});

it('scrolls the footer with the content at 200% text size', () => {
  expect(renderScrollContent(2).getByText('Footer')).toBeOnTheScreen();
});
