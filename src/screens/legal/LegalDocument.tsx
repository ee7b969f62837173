import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { IconTile } from '@/components/core/IconTile';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { BackHeader } from '@/screens/shared/headers';
import { type ColorName, SPACING } from '@/theme/tokens';

interface LegalDocumentProps {
  title: string;
  summary: string;
  sections: { icon: LucideIcon; color: ColorName; title: string; body: string }[];
}

export function LegalDocument({ title, summary, sections }: LegalDocumentProps): ReactElement {
  return (
    <ScrollScreen header={<BackHeader />}>
      <PageTitle title={title} description={summary} />
      {sections.map((section) => (
        // Focusable, so that a hardware keyboard can scroll a page that has no controls.
        <Card key={section.title} tabIndex={0} style={styles.section}>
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
