import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/core/TextLink';
import { WrappingRow } from '@/components/core/WrappingRow';
import { useLocalizer, useNow, useSyncContext } from '@/data/runtime';
import { useOpenHealthSettings } from '@/screens/shared/userActions';
import type { Binding } from '@/stores/bindingStore';

import { describeBindingStatus } from './describeBindingStatus';
import { StatusCaption } from './StatusCaption';

const MIN_TEXT_WIDTH = 160;

/** A binding's last result, with a link to the system settings when write access is denied. */
export function BindingStatusRow({ binding }: { binding: Binding }): ReactElement {
  const localizer = useLocalizer();
  const { clock } = useSyncContext();
  const openHealthSettings = useOpenHealthSettings();
  const now = useNow();
  const status = describeBindingStatus(binding, localizer, { now, timeZone: clock.getTimeZone() });
  const settingsLink = binding.enabled && binding.error === 'noAccess' && (
    <TextLink label={localizer.translate('common.openSettings')} onPress={openHealthSettings} />
  );

  return (
    <View style={styles.row}>
      <WrappingRow minContentWidth={MIN_TEXT_WIDTH} trailing={settingsLink}>
        <StatusCaption status={status} />
      </WrappingRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
