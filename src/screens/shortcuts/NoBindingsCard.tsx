import { useRouter } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import { useOpenPaywall } from '@/screens/shared/proGate';
import { SPACING } from '@/theme/tokens';

/** Replaces the "Pull binding" action until there is a binding to pull. */
export function NoBindingsCard(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const openPaywall = useOpenPaywall();
  const isAllowed = useIsEntitled('bindings');
  const title = translate('native.pullBinding.title');

  const control = isAllowed ? (
    <IconButton
      variant="raised"
      icon={Plus}
      color="accent"
      label={translate('shortcuts.addBinding')}
      onPress={() => router.dismissTo('/bindings')}
    />
  ) : (
    <IconButton
      variant="raised"
      icon={Lock}
      color="textTertiary"
      label={translate('shortcuts.unlock', { action: title })}
      onPress={() => openPaywall({ name: 'openBindings' })}
    />
  );
  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={title}
        subtitle={translate('shortcuts.noBindings')}
        icon={ArrowDown}
        iconColor="body"
        control={control}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tiny },
});
