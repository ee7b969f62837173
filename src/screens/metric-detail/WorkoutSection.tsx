import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import Activity from 'lucide-react-native/icons/activity';
import Bike from 'lucide-react-native/icons/bike';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Footprints from 'lucide-react-native/icons/footprints';
import HandFist from 'lucide-react-native/icons/hand-fist';
import Kayak from 'lucide-react-native/icons/kayak';
import LandPlot from 'lucide-react-native/icons/land-plot';
import Mountain from 'lucide-react-native/icons/mountain';
import MountainSnow from 'lucide-react-native/icons/mountain-snow';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal';
import Music from 'lucide-react-native/icons/music';
import Orbit from 'lucide-react-native/icons/orbit';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Sailboat from 'lucide-react-native/icons/sailboat';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SportShoe from 'lucide-react-native/icons/sport-shoe';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Volleyball from 'lucide-react-native/icons/volleyball';
import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { IconTile } from '@/components/core/IconTile';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Skeleton } from '@/components/core/Skeleton';
import { Section } from '@/components/layout/Section';
import { useWorkouts } from '@/data/readings';
import { useLocalizer, useNow } from '@/data/runtime';
import type { Localizer } from '@/i18n/localizer';
import { preventLineBreaks } from '@/i18n/text';
import type { PlainTranslationKey } from '@/i18n/translation';
import { getMetric } from '@/metrics/catalog';
import type { Workout, WorkoutType } from '@/metrics/workouts';
import { SIZES, SPACING } from '@/theme/tokens';

const COLLAPSED_WORKOUT_COUNT = 5;

const WORKOUT_ICONS: Record<WorkoutType, LucideIcon> = {
  walking: Footprints,
  running: SportShoe,
  hiking: Mountain,
  cycling: Bike,
  swimming: WavesLadder,
  rowing: Kayak,
  elliptical: Orbit,
  stair_climbing: TrendingUp,
  strength_training: Dumbbell,
  interval_training: Zap,
  yoga: Flower2,
  pilates: PersonStanding,
  stretching: MoveDiagonal,
  dancing: Music,
  martial_arts: HandFist,
  climbing: MountainSnow,
  racket_sports: CircleDot,
  team_sports: Volleyball,
  snow_sports: Snowflake,
  water_sports: Sailboat,
  golf: LandPlot,
  wheelchair: Accessibility,
  other: Activity,
};

/** A message group cannot have the key "other", which marks a plural message. */
function getTypeKey(type: WorkoutType): PlainTranslationKey {
  return type === 'other'
    ? 'metricDetail.workouts.otherType'
    : `metricDetail.workouts.types.${type}`;
}

function formatWorkoutValues(
  { durationMinutes, distanceKm, energyKcal }: Workout,
  { formatDuration, formatValue }: Localizer,
): string {
  const values = [formatDuration(durationMinutes)];
  if (distanceKm) values.push(formatValue(getMetric('distance'), distanceKm));
  if (energyKcal) values.push(formatValue(getMetric('active_energy'), energyKcal));
  return values.map(preventLineBreaks).join(`${preventLineBreaks(' ·')} `);
}

function WorkoutRow({ workout, now }: { workout: Workout; now: number }): ReactElement {
  const localizer = useLocalizer();

  return (
    <View accessible style={styles.row}>
      <IconTile icon={WORKOUT_ICONS[workout.type]} color="activity" size="large" />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText variant="row">{localizer.translate(getTypeKey(workout.type))}</AppText>
          <AppText variant="footnote" color="textTertiary">
            {localizer.formatAge(workout.endTime, now)}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {formatWorkoutValues(workout, localizer)}
        </AppText>
      </View>
    </View>
  );
}

/** The workouts of the last 30 days, newest first. */
export function WorkoutSection(): ReactElement {
  const { translate } = useLocalizer();
  const now = useNow();
  const { data: workouts = [], isPending, isError } = useWorkouts();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleWorkouts = isExpanded ? workouts : workouts.slice(0, COLLAPSED_WORKOUT_COUNT);
  const noticeName = isError ? 'readFailed' : 'empty';
  const expandAction = {
    label: isExpanded
      ? translate('metricDetail.workouts.showFewer')
      : translate('metricDetail.workouts.showAll', { count: workouts.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      title={translate('metricDetail.workouts.title')}
      action={workouts.length > COLLAPSED_WORKOUT_COUNT ? expandAction : undefined}
    >
      {isPending ? (
        <Skeleton height={SIZES.row} radius="card" />
      ) : (
        <ListGroup>
          {(isError || workouts.length === 0) && (
            <ListRow
              icon={Dumbbell}
              title={translate(`metricDetail.workouts.${noticeName}.title`)}
              subtitle={translate(`metricDetail.workouts.${noticeName}.description`)}
            />
          )}
          {visibleWorkouts.map((workout) => (
            <WorkoutRow
              key={`${workout.startTime} ${workout.endTime}`}
              workout={workout}
              now={now}
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.cardPadding,
    paddingVertical: SPACING.rowPadding,
  },
  text: { flex: 1, gap: SPACING.micro },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
});
