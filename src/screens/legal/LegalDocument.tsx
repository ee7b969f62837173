import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import { PLATFORM_NAME } from '@/screens/shared/platformName';
import { type ColorName, SPACING } from '@/theme/tokens';

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: { icon: LucideIcon; color: ColorName; title: string; body: string }[];
}

/** Returns the legal texts' parameters. App Review rejects a text that names another platform. */
export function usePlatformNames(): Record<'healthStore' | 'appStore' | 'platformVendor', string> {
  const { translate } = useLocalizer();
  return {
    healthStore: translate(`legal.healthStore.${PLATFORM_NAME}`),
    appStore: translate(`legal.appStore.${PLATFORM_NAME}`),
    platformVendor: translate(`legal.platformVendor.${PLATFORM_NAME}`),
  };
}

export function LegalDocument({ title, summary, sections }: LegalDocumentProps): ReactElement {
  return (
    <ScrollScreen header={<BackHeader />}>
      <PageTitle title={title} description={summary} />
      {sections.map((section) => (
        <Card key={section.title} style={styles.section}>
          <View style={styles.heading}>
            <IconTile icon={section.icon} color={section.color} size="small" />
            <AppText role="heading" variant="row" style={styles.title}>
              {section.title}
            </AppText>
          </View>
          <AppText selectable color="textSecondary">
            {section.body}
          </AppText>
        </Card>
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.medium },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  title: { flex: 1 },
});
