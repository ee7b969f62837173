import Constants from 'expo-constants';
import FileText from 'lucide-react-native/icons/file-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/brand/Logo';
import { Banner } from '@/components/core/Banner';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { PageTitle } from '@/components/layout/PageTitle';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Footnote, Section } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import { NavigationRow } from '@/screens/shared/navigation';
import { SPACING } from '@/theme/tokens';

import { usePlatformNames } from './LegalDocument';

const LOGO_SIZE = 72;

/** Copyright holders and licenses keep their English names in every language. */
const CREDITS = [
  { name: 'Sora', holder: 'The Sora Project Authors', license: 'SIL Open Font License 1.1' },
  {
    name: 'JetBrains Mono',
    holder: 'The JetBrains Mono Project Authors',
    license: 'SIL Open Font License 1.1',
  },
  {
    name: 'Lucide',
    holder: 'Lucide Icons and Contributors, Cole Bemis',
    license: 'ISC License, MIT License',
  },
];

export function AboutScreen(): ReactElement {
  const { translate } = useLocalizer();
  const platformNames = usePlatformNames();
  const { name = '', version = '' } = Constants.expoConfig ?? {};

  return (
    <ScrollScreen header={<BackHeader title={translate('legal.about.title')} />}>
      <View style={styles.identity}>
        <Logo size={LOGO_SIZE} />
        <PageTitle
          align="center"
          title={name}
          description={translate('legal.about.version', { version })}
        />
      </View>
      <Banner
        tone="neutral"
        icon={Stethoscope}
        title={translate('legal.about.disclaimerTitle')}
        description={translate('legal.about.disclaimer')}
      />
      <ListGroup>
        <NavigationRow
          href="/privacy"
          icon={ShieldCheck}
          iconColor="success"
          title={translate('legal.privacy.title')}
        />
        <NavigationRow
          href="/terms"
          icon={FileText}
          iconColor="info"
          title={translate('legal.terms.title')}
        />
      </ListGroup>
      <Section title={translate('legal.about.credits')}>
        <ListGroup>
          {CREDITS.map((credit) => (
            <ListRow
              key={credit.name}
              title={credit.name}
              subtitle={`© ${credit.holder}\n${credit.license}`}
            />
          ))}
        </ListGroup>
        <Footnote text={translate('legal.about.affiliation', platformNames)} />
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.small, paddingTop: SPACING.extraLarge },
});
