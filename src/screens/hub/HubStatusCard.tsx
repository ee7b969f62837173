import { useRouter } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { ListRow } from '@/components/core/ListRow';
import { useLocalizer } from '@/data/runtime';
import { useRunSync } from '@/data/syncStatus';
import type { PlainTranslationKey } from '@/i18n/translation';
import { SPACING } from '@/theme/tokens';

import { ConnectionBadge } from './ConnectionBadge';
import { type ConnectionStatus, useConnectionStatus } from './useConnectionStatus';
import { useHubName } from './useHubName';

const PROBLEMS: Partial<
  Record<ConnectionStatus, { adviceKey: PlainTranslationKey; canRetry: boolean }>
> = {
  unauthorized: { adviceKey: 'hubSettings.advice.unauthorized', canRetry: true },
  banned: { adviceKey: 'hubError.banned.hint', canRetry: true },
  unreachable: { adviceKey: 'hubError.unreachable.hint', canRetry: true },
  awayFromHome: { adviceKey: 'hubSettings.advice.awayFromHome', canRetry: false },
  offline: { adviceKey: 'hubSettings.advice.offline', canRetry: false },
  paused: { adviceKey: 'hubSettings.advice.paused', canRetry: false },
};

/** The hub's name and status, and what to do when it is not syncing. */
export function HubStatusCard(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const hubName = useHubName();
  const status = useConnectionStatus();
  const runSync = useRunSync();
  const problem = PROBLEMS[status];

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon={House} color="hub" size="large" />}
        title={hubName}
        accessory={<ConnectionBadge />}
      />
      {problem && (
        <View style={styles.problem}>
          <AppText variant="bodySmall" color="textSecondary">
            {translate(problem.adviceKey)}
          </AppText>
          {status === 'unauthorized' && (
            <Button
              label={translate('hubSettings.updateToken')}
              onPress={() => router.navigate('/connect?focus=token')}
            />
          )}
          {problem.canRetry && (
            <Button
              variant="secondary"
              label={translate('common.tryAgain')}
              onPress={() => void runSync()}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  problem: { gap: SPACING.medium, padding: SPACING.cardPadding, paddingTop: 0 },
});
