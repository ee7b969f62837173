import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Binding } from '@/bindings/binding';
import { createOverride } from '@/bindings/edits';
import type { PulledReading } from '@/bindings/pulledReadings';
import { AppText } from '@/components/core/AppText';
import { ListGroup } from '@/components/core/ListGroup';
import { TextLink } from '@/components/core/TextLink';
import { useLocalizer, useNow } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';
import { SPACING } from '@/theme/tokens';

import type { BindingStatus } from './bindingStatus';
import { describeSkipReason, formatHubValue, formatReadingValue } from './bindingText';
import { StatusCaption } from './StatusCaption';
import { useBindingControls } from './useBindingControls';

interface ReadingListProps {
  metricKey: MetricKey;
  readings: PulledReading[];
  /** The binding that pulled `readings`. Omitted for a preview, in which nothing is saved yet. */
  binding?: Binding;
}

interface ReadingRowProps extends Omit<ReadingListProps, 'readings'> {
  reading: PulledReading;
  now: number;
}

interface SaveAnywayLinkProps {
  binding: Binding;
  reading: PulledReading;
}

export function SaveAnywayLink({ binding, reading }: SaveAnywayLinkProps): ReactElement {
  const localizer = useLocalizer();
  const { saveSkippedReading } = useBindingControls();
  const value = formatReadingValue(binding.metricKey, reading, localizer).text;
  return (
    <TextLink
      label={localizer.translate('bindings.readings.saveAnyway')}
      aria-label={localizer.translate('bindings.readings.saveAnywayLabel', { value })}
      onPress={() => saveSkippedReading(binding, reading)}
    />
  );
}

function ReadingRow({ metricKey, reading, binding, now }: ReadingRowProps): ReactElement {
  const localizer = useLocalizer();
  const { translate, formatDayAndTime } = localizer;
  const { status } = reading;
  const reason =
    status === 'skipped' ? describeSkipReason(metricKey, reading.skipReason, localizer) : null;
  const acceptedStatus: BindingStatus = binding
    ? { kind: 'saved', text: translate('bindings.readings.saved') }
    : { kind: 'waiting', text: translate('bindings.history.willBeSaved') };
  const skippedKey = binding ? 'bindings.status.skipped' : 'bindings.preview.skipped';

  return (
    <View style={styles.row}>
      <View accessible style={styles.content}>
        <View style={styles.heading}>
          <AppText variant="row" color={status === 'skipped' ? 'textSecondary' : 'textPrimary'}>
            {reading.value === null
              ? formatHubValue(metricKey, reading.hubValue, localizer).text
              : formatReadingValue(metricKey, reading, localizer).text}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {formatDayAndTime(reading.endTime, now)}
          </AppText>
        </View>
        <StatusCaption
          status={
            reason === null
              ? acceptedStatus
              : { kind: 'skipped', text: translate(skippedKey, { reason }) }
          }
        />
      </View>
      {binding && createOverride(binding, reading) && (
        <View style={styles.link}>
          <SaveAnywayLink binding={binding} reading={reading} />
        </View>
      )}
    </View>
  );
}

/** Readings with their values and times, and whether each is saved or skipped. */
export function ReadingList({ readings, ...rowProps }: ReadingListProps): ReactElement {
  const now = useNow();
  return (
    <ListGroup>
      {readings.map((reading) => (
        <ReadingRow key={reading.id} reading={reading} now={now} {...rowProps} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.cardPadding, paddingVertical: SPACING.rowPadding },
  content: { gap: SPACING.tiny },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  link: { alignSelf: 'flex-start', marginBottom: -SPACING.small },
});
