import type { ComponentProps, ReactElement } from 'react';

import { StackHeader } from '@/components/layout/StackHeader';
import { useLocalizer } from '@/data/runtime';

import { useGoBack } from './useGoBack';

/** A stack header whose back button returns to the previous screen. */
export function BackHeader(props: ComponentProps<typeof StackHeader>): ReactElement {
  const { translate } = useLocalizer();
  const goBack = useGoBack();
  return (
    <StackHeader backAction={{ label: translate('common.back'), onPress: goBack }} {...props} />
  );
}
