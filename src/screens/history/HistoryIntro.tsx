import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

import { HistoryIllustration } from './HistoryIllustration';

export function HistoryIntro({ isLocked }: { isLocked: boolean }): ReactElement {
  const { translate } = useLocalizer();
  return (
    <>
      <HistoryIllustration />
      <View style={styles.text}>
        {isLocked && (
          <Badge tone="accent" icon={Sparkles} label={translate('history.includedWithPro')} />
        )}
        <AppText role="heading" variant="titleSmall">
          {translate('history.intro.title')}
        </AppText>
        <AppText color="textSecondary">{translate('history.intro.description')}</AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  text: {
    alignItems: 'flex-start',
    gap: SPACING.small,
    paddingHorizontal: SPACING.textInset,
    paddingTop: SPACING.small,
  },
});
