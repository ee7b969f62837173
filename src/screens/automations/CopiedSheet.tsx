import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { SelectionMark } from '@/components/core/SelectionMark';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { useOpenHub } from '@/screens/hub/useOpenHub';

const STEP_NAMES = ['create', 'edit', 'paste'] as const;

interface CopiedSheetProps {
  /** The translations that describe what was copied. */
  namespace: 'automations' | 'hubDashboard';
  isVisible: boolean;
  onClose: () => void;
}

/** Shows where to paste copied YAML on the hub. */
export function CopiedSheet({ namespace, isVisible, onClose }: CopiedSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const openHub = useOpenHub();
  const isDemo = useAppMode() === 'demo';

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate(`${namespace}.copied`)}
      closeLabel={translate('common.close')}
      onClose={onClose}
      footer={
        isDemo ? undefined : (
          <Button
            icon={ArrowUpRight}
            label={translate('hubDashboard.openHub')}
            onPress={() => {
              onClose();
              openHub();
            }}
          />
        )
      }
    >
      <ListGroup>
        {STEP_NAMES.map((name, index) => (
          <ListRow
            key={name}
            leading={<SelectionMark isSelected position={index + 1} />}
            title={translate(`${namespace}.steps.${name}.title`)}
            subtitle={translate(`${namespace}.steps.${name}.hint`)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
