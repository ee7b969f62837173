import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/core/AppText';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { useLocalizer, useNow, useSyncContext } from '@/data/runtime';

import { describeRun } from './describeRun';

const ICON_PROPS = {
  complete: { icon: Check, iconColor: 'success' },
  incomplete: { icon: Hourglass, iconColor: 'warning' },
  failed: { icon: X, iconColor: 'error' },
} as const;

/** The recent sync runs with their trigger and result, newest first. */
export function RunList(): ReactElement {
  const { translate, formatAge } = useLocalizer();
  const runs = useStore(useSyncContext().statusStore, ({ recentRuns }) => recentRuns);
  const now = useNow();

  return (
    <ListGroup>
      {runs.length === 0 && <ListRow title={translate('dashboard.status.lastSync.never')} />}
      {runs.map((run) => {
        const { outcome, text } = describeRun(run, translate);
        return (
          <ListRow
            key={run.id}
            {...ICON_PROPS[outcome]}
            title={translate(`dashboard.runs.triggers.${run.trigger}`)}
            subtitle={text}
            accessory={
              <AppText variant="caption" color="textTertiary">
                {formatAge(run.finishedAt, now)}
              </AppText>
            }
          />
        );
      })}
    </ListGroup>
  );
}
