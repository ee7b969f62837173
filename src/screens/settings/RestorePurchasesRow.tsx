import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/core/InlineMessage';
import { ListRow } from '@/components/core/ListRow';
import { useLocalizer } from '@/data/runtime';
import { useRestorePurchases } from '@/screens/paywall/checkout';
import { useTheme } from '@/theme/theme';
import { SPACING } from '@/theme/tokens';

export function RestorePurchasesRow(): ReactElement {
  const { translate } = useLocalizer();
  const { colors } = useTheme();
  const { restorePurchases, isRestoring, notice } = useRestorePurchases();

  return (
    <>
      <ListRow
        icon={RotateCcw}
        iconColor="nutrition"
        title={translate('settings.restorePurchases')}
        accessory={isRestoring && <ActivityIndicator aria-hidden color={colors.textPrimary} />}
        isDisabled={isRestoring}
        onPress={restorePurchases}
      />
      {notice && (
        <View style={styles.notice}>
          <InlineMessage {...notice} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.cardPadding, paddingTop: 0 } });
