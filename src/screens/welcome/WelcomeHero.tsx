import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Entrance } from '@/components/core/Entrance';
import { SPACING } from '@/theme/dimensions';

import { useLocalizer } from '../shared/runtimeHooks';
import { OrbitIllustration } from './OrbitIllustration';

export function WelcomeHero(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <View style={styles.hero}>
      <OrbitIllustration />
      <Entrance style={styles.text}>
        <AppText variant="sectionLabel" color="accent" align="center">
          {translate('welcome.appName')}
        </AppText>
        <AppText role="heading" variant="display" align="center">
          {translate('welcome.title')}
        </AppText>
        <AppText variant="bodyLarge" color="textSecondary" align="center">
          {translate('welcome.description')}
        </AppText>
      </Entrance>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.extraLarge,
    paddingVertical: SPACING.small,
  },
  text: { alignSelf: 'stretch', gap: SPACING.small, paddingHorizontal: SPACING.small },
});
