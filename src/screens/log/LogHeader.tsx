import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { IconButton } from '@/components/core/IconButton';
import { SegmentedControl } from '@/components/core/SegmentedControl';
import { useClearLog } from '@/data/log';
import { useLocalizer } from '@/data/runtime';
import { TabHeader } from '@/screens/shared/headers';

import type { LogFilter } from './logEntries';

interface ClearLogButtonProps {
  isDisabled: boolean;
  onCleared: () => void;
}

/** Deletes every log entry after a confirmation. */
function ClearLogButton({ isDisabled, onCleared }: ClearLogButtonProps): ReactElement {
  const { translate } = useLocalizer();
  const clearLog = useClearLog();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: clearLog,
    onSuccess() {
      setIsConfirming(false);
      onCleared();
    },
  });

  function openDialog(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label={translate('log.clear.action')}
        isDisabled={isDisabled}
        onPress={openDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={translate('log.clear.title')}
        description={translate('log.clear.description')}
        confirmLabel={translate('log.clear.action')}
        cancelLabel={translate('common.cancel')}
        isLoading={deletion.isPending}
        error={deletion.isError ? { title: translate('common.actionFailed') } : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

const FILTERS: readonly LogFilter[] = ['all', 'ok', 'failed', 'skipped'];

interface LogHeaderProps {
  entryCount: number;
  filter: LogFilter;
  onChangeFilter: (filter: LogFilter) => void;
}

export function LogHeader({ entryCount, filter, onChangeFilter }: LogHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const isEmpty = entryCount === 0;
  return (
    <>
      <TabHeader
        eyebrow={translate('log.entryCount', { count: entryCount })}
        title={translate('navigation.tabs.log')}
        actions={<ClearLogButton isDisabled={isEmpty} onCleared={() => onChangeFilter('all')} />}
      />
      {!isEmpty && (
        <SegmentedControl
          label={translate('log.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: translate(`log.results.${value}`) }))}
          value={filter}
          onChange={onChangeFilter}
        />
      )}
    </>
  );
}
