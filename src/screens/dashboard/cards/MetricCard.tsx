import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useReading } from '@/data/readings';
import { classifyReadError, isDeferralCode } from '@/health/HealthStoreError';

import type { MetricCardProps } from './CardLayout';
import { LoadingCard } from './LoadingCard';
import { NoticeCard, type NoticeName } from './NoticeCard';
import { ReadingCard } from './ReadingCard';

// HealthKit answers a denied read with no samples.
const NO_DATA_NOTICE = Platform.OS === 'android' ? 'noData' : 'noDataOrAccess';

function getErrorNotice(error: Error): NoticeName {
  const failure = classifyReadError(error);
  if (failure === 'accessDenied') return 'noAccess';
  return isDeferralCode(failure) ? 'deferred' : failure;
}

/** Subscribes only to its own metric. A deferred read, as on a locked phone, keeps the last value. */
export function MetricCard({ metric, isWide }: MetricCardProps): ReactElement {
  const { data: reading, error, isPending } = useReading(metric);
  const errorNotice = error && getErrorNotice(error);

  if (isPending) return <LoadingCard metric={metric} isWide={isWide} />;
  if (reading && (!errorNotice || errorNotice === 'deferred')) {
    return <ReadingCard metric={metric} isWide={isWide} reading={reading} />;
  }
  return <NoticeCard metric={metric} noticeName={errorNotice ?? NO_DATA_NOTICE} />;
}
