import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { TextLink } from '@/components/core/TextLink';
import { useShowToast } from '@/components/core/Toast';
import { useIsNotificationOffered, useStoppedNotification } from '@/data/background';
import { useLocalizer } from '@/data/runtime';
import { useErrorToast } from '@/screens/shared/userActions';
import { SPACING } from '@/theme/tokens';

/** Offers the notification about a stopped sync once. Renders nothing at any other time. */
export function NotificationOffer(): ReactElement | null {
  const { translate } = useLocalizer();
  const isOffered = useIsNotificationOffered();
  const { enableNotification, disableNotification, openSettings } = useStoppedNotification();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();
  if (!isOffered) return null;

  async function acceptOffer(): Promise<void> {
    if ((await enableNotification()) === 'granted') {
      showToast({ message: translate('background.offer.accepted') });
    } else {
      showToast({
        message: translate('background.setting.blocked'),
        action: {
          label: translate('common.openSettings'),
          onPress: () => showErrorOnFailure(openSettings()),
        },
      });
    }
  }

  return (
    <Card style={styles.card}>
      <IconTile icon={BellRing} color="accent" />
      <View style={styles.content}>
        <AppText variant="row">{translate('background.offer.title')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {translate('background.offer.description')}
        </AppText>
        <View style={styles.actions}>
          <TextLink
            label={translate('background.offer.accept')}
            onPress={() => showErrorOnFailure(acceptOffer())}
          />
          <TextLink
            label={translate('background.offer.decline')}
            color="textSecondary"
            onPress={() => showErrorOnFailure(disableNotification())}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The links' touch targets supply most of the bottom padding.
  card: { flexDirection: 'row', gap: SPACING.medium, paddingBottom: SPACING.micro },
  content: { flex: 1, gap: SPACING.micro },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.large },
});
