import type { ErrorBoundaryProps } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect } from 'react';

import { EmptyState } from '@/components/core/EmptyState';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer, useReportError } from '@/data/runtime';
import { useGoBack } from '@/screens/shared/navigation';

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

export function RenderErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const reportError = useReportError();

  useEffect(() => reportError(error, 'renderScreen'), [error, reportError]);

  return <FailureScreen failure="renderFailed" onRetry={() => void retry()} />;
}

export function NotFoundScreen(): ReactElement {
  const { translate } = useLocalizer();
  const goBack = useGoBack();
  return (
    <ScrollScreen>
      <EmptyState
        icon={Compass}
        title={translate('navigation.notFound.title')}
        description={translate('navigation.notFound.description')}
        action={{ label: translate('navigation.notFound.action'), onPress: goBack }}
      />
    </ScrollScreen>
  );
}
