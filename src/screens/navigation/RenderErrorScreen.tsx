import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { FailureScreen } from './FailureScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return <FailureScreen failure="renderFailed" onRetry={() => void retry()} />;
}
