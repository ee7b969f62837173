import Lock from 'lucide-react-native/icons/lock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { IconCaption } from '@/components/core/IconCaption';
import { ListRow } from '@/components/core/ListRow';
import { Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

const STEP_NAMES = ['create', 'trigger', 'action'] as const;

export function AutomationExample(): ReactElement {
  const { translate, formatNumber } = useLocalizer();
  return (
    <Section title={translate('shortcuts.ios.exampleSection')}>
      <Card isPadded={false}>
        <ListRow title={translate('shortcuts.ios.exampleTitle')} icon={Sunrise} iconColor="hub" />
        {STEP_NAMES.map((stepName, index) => (
          <View accessible key={stepName} style={styles.step}>
            <AppText variant="label" color="accent" style={styles.stepNumber}>
              {formatNumber(index + 1)}
            </AppText>
            <AppText variant="bodySmall" color="textSecondary" style={styles.stepText}>
              {translate(`shortcuts.ios.exampleSteps.${stepName}`)}
            </AppText>
          </View>
        ))}
      </Card>
      <View style={styles.note}>
        <IconCaption icon={Lock} text={translate('shortcuts.ios.lockedNote')} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.cardPadding,
    paddingBottom: SPACING.cardPadding,
  },
  stepNumber: { paddingHorizontal: SPACING.cardPadding },
  stepText: { flex: 1 },
  note: { paddingHorizontal: SPACING.textInset },
});
