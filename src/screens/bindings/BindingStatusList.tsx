import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Binding } from '@/bindings/binding';
import { createOverride } from '@/bindings/edits';
import { TextLink } from '@/components/core/TextLink';
import { WrappingRow } from '@/components/core/WrappingRow';
import { useAreBindingsPaused } from '@/data/bindings';
import { useLocalizer, useNow, useTimeZone } from '@/data/runtime';
import { useOpenHealthSettings } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

import { type BindingStatus, describeCondition, describeReading } from './bindingStatus';
import { SaveAnywayLink } from './ReadingList';
import { StatusCaption } from './StatusCaption';
import { useBindingControls } from './useBindingControls';

const MIN_TEXT_WIDTH = 136;

interface StatusRowProps {
  status: BindingStatus;
  link?: ReactNode;
}

function StatusRow({ status, link }: StatusRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <WrappingRow
        minContentWidth={MIN_TEXT_WIDTH}
        trailing={link && <View style={styles.links}>{link}</View>}
      >
        <StatusCaption status={status} />
      </WrappingRow>
    </View>
  );
}

/** What happened to a binding's last reading and what stops it now, each with its action. */
export function BindingStatusList({ binding }: { binding: Binding }): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const localTime = { now: useNow(), timeZone: useTimeZone() };
  const { showReadings } = useBindingControls();
  const { id, name } = binding;
  const openHealthSettings = useOpenHealthSettings();
  const condition = describeCondition(binding, useAreBindingsPaused(), translate);
  const [reading] = binding.recentReadings;
  const readingStatus =
    reading && describeReading(binding.metricKey, reading, localizer, localTime);
  const isOverridable = reading !== undefined && createOverride(binding, reading) !== null;
  const settingsLink = condition?.kind === 'failed' && binding.error === 'accessDenied' && (
    <TextLink label={translate('common.openSettings')} onPress={openHealthSettings} />
  );
  const readingsLink = (
    <TextLink
      label={translate('bindings.readings.link')}
      aria-label={translate('bindings.readings.linkLabel', { name })}
      color="textSecondary"
      trailingIcon={ChevronRight}
      align="flex-end"
      onPress={() => showReadings(id)}
    />
  );

  return (
    <View style={styles.list}>
      {condition && <StatusRow status={condition} link={settingsLink} />}
      {!condition && !reading && (
        <StatusRow status={{ kind: 'waiting', text: translate('bindings.status.waiting') }} />
      )}
      {readingStatus && <StatusRow status={readingStatus} link={!isOverridable && readingsLink} />}
      {isOverridable && (
        <View style={styles.links}>
          <SaveAnywayLink binding={binding} reading={reading} />
          {readingsLink}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.small },
  row: { flexDirection: 'row' },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
    // The touch targets extend into the surrounding space instead of adding to the card's height.
    marginVertical: -SPACING.small,
  },
});
