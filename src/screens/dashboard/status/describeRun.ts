import type { Translate } from '@/i18n/translation';
import type { SyncRunSummary } from '@/stores/statusStore';

const COUNT_NAMES = ['sentCount', 'savedCount', 'failedCount', 'pendingCount'] as const;

interface RunDescription {
  outcome: 'complete' | 'incomplete' | 'failed';
  /** The causes of an incomplete run, then its counts: "Hub unreachable · 2 pending". */
  text: string;
}

export function describeRun(run: SyncRunSummary, translate: Translate): RunDescription {
  const causes = [run.interruption, run.readDeferral]
    .filter((cause) => cause !== null)
    .map((cause) => translate(`dashboard.runs.causes.${cause}`));
  const counts = COUNT_NAMES.filter((name) => run[name] > 0).map((name) =>
    translate(`dashboard.runs.counts.${name}`, { count: run[name] }),
  );
  const text = [...causes, ...counts].join(' · ') || translate('dashboard.runs.nothingNew');

  if (run.failedCount > 0) return { outcome: 'failed', text };
  return { outcome: causes.length > 0 || run.pendingCount > 0 ? 'incomplete' : 'complete', text };
}
