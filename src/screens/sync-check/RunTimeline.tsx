import { max } from 'd3-array';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Card } from '@/components/core/Card';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { TextLink } from '@/components/core/TextLink';
import { Section } from '@/components/layout/Section';
import { useLocalizer, useTimeZone } from '@/data/runtime';
import type { StoredEntry } from '@/stores/persistedLog';
import type { SyncRunSummary } from '@/stores/statusStore';
import { useTheme } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { getHourStart } from '@/time/days';
import { DAY_MS } from '@/time/durations';

import { describeRun, groupRunsByHour, RUN_OUTCOMES, type RunHour } from './runs';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 18;
const LABEL_INTERVAL_HOURS = 6;
const PAGE_LENGTH = 5;

const OUTCOME_STYLES = {
  complete: { icon: Check, tone: 'success' },
  incomplete: { icon: Hourglass, tone: 'warning' },
  failed: { icon: X, tone: 'error' },
} as const;

/** One bar per hour: its height is the number of runs, and its color their worst outcome. */
function HourChart({ hours }: { hours: RunHour[] }): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const { colors } = useTheme();
  const maxRunCount = max(hours, (hour) => hour.runCount) ?? 0;
  const summary = translate('syncCheck.timeline.summary', {
    count: hours.filter((hour) => hour.runCount > 0).length,
  });

  function getBarStyle({ runCount, outcome }: RunHour): ViewStyle {
    if (!outcome) return { height: SIZES.track, backgroundColor: colors.track };
    return {
      height: MIN_BAR_HEIGHT + ((CHART_HEIGHT - MIN_BAR_HEIGHT) * runCount) / maxRunCount,
      backgroundColor: colors[OUTCOME_STYLES[outcome].tone],
    };
  }

  return (
    <Card style={styles.chart}>
      <AppText variant="label" color="textSecondary">
        {summary}
      </AppText>
      <View aria-hidden style={styles.plot}>
        <View style={styles.bars}>
          {hours.map((hour) => (
            <View key={hour.startTime} style={[styles.bar, getBarStyle(hour)]} />
          ))}
        </View>
        <View style={styles.labels}>
          {hours
            .filter((_, index) => index % LABEL_INTERVAL_HOURS === 0)
            .map(({ startTime }) => (
              <AppText key={startTime} variant="footnote" color="textTertiary" style={styles.label}>
                {formatTime(startTime, 'time')}
              </AppText>
            ))}
        </View>
      </View>
      <View aria-hidden style={styles.legend}>
        {RUN_OUTCOMES.map((outcome) => (
          <Badge
            key={outcome}
            variant="plain"
            label={translate(`syncCheck.outcomes.${outcome}`)}
            {...OUTCOME_STYLES[outcome]}
          />
        ))}
      </View>
    </Card>
  );
}

function RunRow({ run }: { run: SyncRunSummary }): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const { outcome, text } = describeRun(run, translate);

  return (
    <ListRow
      icon={OUTCOME_STYLES[outcome].icon}
      iconColor={OUTCOME_STYLES[outcome].tone}
      title={translate(`syncCheck.triggers.${run.trigger}`)}
      subtitle={text}
      accessory={
        <AppText variant="mono" color="textTertiary">
          {formatTime(run.finishedAt, 'time')}
        </AppText>
      }
    />
  );
}

/** The sync runs of the last 24 hours, as a chart and as a list. */
export function RunTimeline({
  runs,
  now,
}: {
  runs: readonly StoredEntry<SyncRunSummary>[];
  now: number;
}): ReactElement {
  const { translate } = useLocalizer();
  const [visibleCount, setVisibleCount] = useState(PAGE_LENGTH);
  const hours = groupRunsByHour(runs, getHourStart(now, useTimeZone()));
  const dayRuns = runs.filter(({ finishedAt }) => finishedAt > now - DAY_MS);

  return (
    <Section title={translate('syncCheck.timeline.title')}>
      <HourChart hours={hours} />
      {dayRuns.length > 0 && (
        <ListGroup>
          {dayRuns.slice(0, visibleCount).map((run) => (
            <RunRow key={run.id} run={run} />
          ))}
        </ListGroup>
      )}
      {dayRuns.length > visibleCount && (
        <TextLink
          align="center"
          label={translate('syncCheck.timeline.showMore')}
          onPress={() => setVisibleCount(2 * visibleCount)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.medium },
  plot: { gap: SPACING.tiny },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.tiny },
  bar: { flex: 1, borderRadius: RADII.full },
  labels: { flexDirection: 'row', gap: SPACING.tiny },
  label: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.large,
    rowGap: SPACING.tiny,
  },
});
