import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { IconCaption } from '@/components/core/IconCaption';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListRow } from '@/components/core/ListRow';
import { Footnote, Section } from '@/components/layout/Section';
import { type DeviceStatus, useDevice } from '@/data/device';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { HouseholdSheet } from '@/screens/household/HouseholdSheet';
import { SPACING, type Tone } from '@/theme/tokens';

import { useConflictResolution } from './deviceConflicts';

const BADGE_STYLES: Record<DeviceStatus, { tone: Tone; icon?: LucideIcon }> = {
  added: { tone: 'success', icon: Check },
  notAdded: { tone: 'neutral' },
  adding: { tone: 'info', icon: RefreshCw },
  removed: { tone: 'error', icon: CircleAlert },
  unknown: { tone: 'warning', icon: CircleAlert },
};

const BUTTON_LABEL_KEYS = {
  notAdded: 'device.add',
  adding: 'device.statuses.adding.label',
  removed: 'device.registerAgain',
  unknown: 'device.registerAgain',
} as const;

/** Shows whether this phone is a device on the hub, and adds it when it is not. */
export function DeviceSection(): ReactElement {
  const { translate } = useLocalizer();
  const { status, deviceName, isAdministrator, addDevice } = useDevice();
  const { startAction, error, sheetProps } = useConflictResolution(addDevice);
  const isDemo = useAppMode() === 'demo';

  return (
    <Section title={translate('device.title')}>
      <Card isPadded={false}>
        <ListRow
          icon={Smartphone}
          iconColor="hub"
          title={translate('device.thisPhone')}
          accessory={
            isDemo ? (
              <Badge tone="info" label={translate('navigation.demoMark')} />
            ) : (
              <Badge
                {...BADGE_STYLES[status]}
                label={translate(`device.statuses.${status}.label`)}
              />
            )
          }
        />
        <View style={styles.body}>
          <AppText variant="bodySmall" color="textSecondary">
            {translate(`device.statuses.${status}.description`, { deviceName })}
          </AppText>
          {status === 'added' ? (
            <View style={styles.benefits}>
              <IconCaption
                icon={RefreshCw}
                iconColor="success"
                text={translate('device.survivesRestarts')}
              />
              <IconCaption
                icon={LockKeyhole}
                iconColor="success"
                text={translate('device.isEncrypted')}
              />
            </View>
          ) : (
            <>
              {error && <InlineMessage tone="error" {...error} />}
              <Button
                variant={status === 'unknown' ? 'secondary' : 'primary'}
                label={translate(BUTTON_LABEL_KEYS[status])}
                isLoading={status === 'adding'}
                onPress={startAction}
              />
            </>
          )}
        </View>
      </Card>
      {!isAdministrator && (
        <Footnote
          text={translate(
            status === 'notAdded' ? 'device.statesNeedAdministrator' : 'device.notAdministrator',
          )}
        />
      )}
      <HouseholdSheet {...sheetProps} usesDevice />
    </Section>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.medium, padding: SPACING.cardPadding, paddingTop: 0 },
  benefits: { gap: SPACING.tiny },
});
