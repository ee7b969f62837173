import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WatchSnapshot } from '@/commands/watchSnapshotSchema';
import { AppText } from '@/components/core/AppText';
import { IconCaption } from '@/components/core/IconCaption';
import { useLocalizer, useTimeZone } from '@/data/runtime';
import { getDayStart } from '@/time/days';

interface WatchPushStatusProps {
  snapshot: WatchSnapshot;
  now: number;
}

export function WatchPushStatus({ snapshot, now }: WatchPushStatusProps): ReactElement {
  const { formatTime } = useLocalizer();
  const timeZone = useTimeZone();
  const { isDemo, lastPushAt, labels } = snapshot;

  function formatPushTime(time: number): string {
    return formatTime(time, time >= getDayStart(now, timeZone) ? 'time' : 'shortDate');
  }

  return (
    <View accessible>
      {isDemo && (
        <AppText variant="badge" color="info" align="center">
          {labels.demoData}
        </AppText>
      )}
      {lastPushAt === null ? (
        <AppText variant="caption" color="textTertiary" align="center">
          {labels.neverPushed}
        </AppText>
      ) : (
        <IconCaption
          icon={CircleCheck}
          iconColor="success"
          text={`${labels.lastPush} ${formatPushTime(lastPushAt)}`}
          isCentered
        />
      )}
    </View>
  );
}
