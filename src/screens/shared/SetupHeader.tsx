import type { ReactElement } from 'react';

import { StackHeader } from '@/components/layout/StackHeader';
import { useLocalizer } from '@/data/runtime';

const SETUP_STEP_COUNT = 2;

interface SetupHeaderProps {
  currentStep: number;
  onBack: () => void;
}

/** The header of the two steps of a first connection. */
export function SetupHeader({ currentStep, onBack }: SetupHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const progress = { currentStep, stepCount: SETUP_STEP_COUNT };
  return (
    <StackHeader
      backAction={{ label: translate('common.back'), onPress: onBack }}
      steps={{ ...progress, label: translate('connect.step', progress) }}
    />
  );
}
