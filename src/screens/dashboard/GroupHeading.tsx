import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/layout/Section';
import { useLocalizer, useSyncContext } from '@/data/runtime';
import type { PlainTranslationKey } from '@/i18n/translation';
import { SPACING } from '@/theme/tokens';

interface GroupHeadingProps {
  titleKey: PlainTranslationKey;
  isFirst: boolean;
}

export function GroupHeading({ titleKey, isFirst }: GroupHeadingProps): ReactElement {
  const { translate } = useLocalizer();
  const { mode } = useSyncContext();
  const router = useRouter();
  const editAction = {
    label: translate('common.edit'),
    onPress: () => router.navigate('/metrics'),
  };

  return (
    <View style={!isFirst && styles.afterCards}>
      <SectionLabel
        title={translate(titleKey)}
        action={isFirst && mode === 'connected' ? editAction : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The label has its own space above it, which replaces most of the gap below a card row.
  afterCards: { marginTop: -SPACING.small },
});
