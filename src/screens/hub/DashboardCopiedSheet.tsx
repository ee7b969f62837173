import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { SelectionMark } from '@/components/core/SelectionMark';
import { useLocalizer } from '@/data/runtime';

import { useOpenHub } from './useOpenHub';

const STEP_NAMES = ['create', 'edit', 'paste'] as const;

interface DashboardCopiedSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Says where to paste the dashboard. */
export function DashboardCopiedSheet({
  isVisible,
  onClose,
}: DashboardCopiedSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const openHub = useOpenHub();

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('hubSettings.dashboard.copied')}
      closeLabel={translate('common.close')}
      onClose={onClose}
      footer={
        <Button
          icon={ArrowUpRight}
          label={translate('hubSettings.dashboard.open')}
          onPress={() => {
            onClose();
            openHub();
          }}
        />
      }
    >
      <ListGroup>
        {STEP_NAMES.map((name, index) => (
          <ListRow
            key={name}
            leading={<SelectionMark isSelected position={index + 1} />}
            title={translate(`hubSettings.dashboard.steps.${name}.title`)}
            subtitle={translate(`hubSettings.dashboard.steps.${name}.hint`)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
