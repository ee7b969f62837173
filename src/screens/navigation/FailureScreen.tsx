import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';

interface FailureScreenProps {
  failure: 'loadFailed' | 'renderFailed';
  onRetry: () => void;
}

/** Replaces the whole app when its stores cannot be loaded or a screen throws. */
export function FailureScreen({ failure, onRetry }: FailureScreenProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <ScrollScreen>
      <EmptyState
        icon={TriangleAlert}
        iconColor="warning"
        title={translate(`navigation.${failure}.title`)}
        description={translate(`navigation.${failure}.description`)}
        action={{ label: translate('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollScreen>
  );
}
