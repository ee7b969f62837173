import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { PressableScale } from '@/components/core/PressableScale';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

interface LegalLinkProps {
  page: 'terms' | 'privacy';
  align: 'left' | 'right';
}

function LegalLink({ page, align }: LegalLinkProps): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <PressableScale role="link" onPress={() => router.navigate(`/${page}`)}>
      <AppText variant="caption" color="textTertiary" align={align}>
        {translate(`welcome.${page}`)}
      </AppText>
    </PressableScale>
  );
}

export function LegalLinks(): ReactElement {
  return (
    <View style={styles.row}>
      <LegalLink page="terms" align="right" />
      <AppText aria-hidden variant="caption" color="textTertiary">
        ·
      </AppText>
      <LegalLink page="privacy" align="left" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.small,
    // The touch targets extend into the screen's bottom padding instead of adding to it.
    marginBottom: -SPACING.medium,
  },
});
