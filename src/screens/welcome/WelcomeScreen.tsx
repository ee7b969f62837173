import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/core/TextLink';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { SPACING } from '@/theme/dimensions';

import { useLocalizer } from '../shared/runtimeHooks';
import { WelcomeActions } from './WelcomeActions';
import { WelcomeHero } from './WelcomeHero';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function WelcomeScreen(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <ScrollScreen>
      <WelcomeHero />
      <WelcomeActions />
      <View style={styles.links}>
        {LEGAL_PAGES.map((page) => (
          <TextLink
            key={page}
            role="link"
            color="textTertiary"
            align="center"
            label={translate(`welcome.${page}`)}
            onPress={() => router.navigate(`/${page}`)}
          />
        ))}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.extraLarge,
    marginVertical: -SPACING.small,
  },
});
