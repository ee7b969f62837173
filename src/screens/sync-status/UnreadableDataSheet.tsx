import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { InsetText } from '@/components/layout/Section';
import { useUnreadableData } from '@/data/diagnostics';
import { useLocalizer } from '@/data/runtime';
import type { syncStatus } from '@/i18n/locales/en/syncStatus';

type DataName = keyof typeof syncStatus.unreadable.data;

/** Every other store holds the progress of syncing, which the next runs restore. */
const DATA_NAMES: Partial<Record<string, DataName>> = {
  'vitalume.connection': 'connection',
  'vitalume.preferences': 'preferences',
  'vitalume.entitlement': 'entitlement',
  'vitalume.metrics': 'metrics',
  'vitalume.bindings': 'bindings',
  'vitalume.log': 'log',
};

/** Tells the user once which stored data could not be read. */
export function UnreadableDataSheet(): ReactElement {
  const { translate } = useLocalizer();
  const { unreadableKeys, dismissNotice } = useUnreadableData();
  const dataNames = new Set(unreadableKeys.map((key) => DATA_NAMES[key] ?? 'progress'));

  return (
    <BottomSheet
      isVisible={dataNames.size > 0}
      title={translate('syncStatus.unreadable.title')}
      closeLabel={translate('common.close')}
      onClose={dismissNotice}
      footer={<Button label={translate('common.done')} onPress={dismissNotice} />}
    >
      <InsetText>{translate('syncStatus.unreadable.description')}</InsetText>
      <ListGroup>
        {[...dataNames].map((name) => (
          <ListRow
            key={name}
            icon={TriangleAlert}
            iconColor="warning"
            title={translate(`syncStatus.unreadable.data.${name}.title`)}
            subtitle={translate(`syncStatus.unreadable.data.${name}.hint`)}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
