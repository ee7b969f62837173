import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Entrance } from '@/components/core/Entrance';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

import { LegalLinks } from '../shared/LegalLinks';
import { OrbitIllustration } from './OrbitIllustration';
import { WelcomeActions } from './WelcomeActions';

/** In a narrower window, the longest translation of the title wraps to a third line. */
const MIN_WIDTH_FOR_DISPLAY_TITLE = 360;

export function WelcomeScreen(): ReactElement {
  const { translate } = useLocalizer();
  const isNarrow = useWindowDimensions().width < MIN_WIDTH_FOR_DISPLAY_TITLE;
  return (
    <ScrollScreen>
      <View style={styles.hero}>
        <OrbitIllustration />
        <Entrance style={styles.text}>
          <AppText variant="sectionLabel" color="accent" align="center">
            {translate('welcome.appName')}
          </AppText>
          <AppText role="heading" variant={isNarrow ? 'title' : 'display'} align="center">
            {translate('welcome.title')}
          </AppText>
          <AppText variant={isNarrow ? 'body' : 'bodyLarge'} color="textSecondary" align="center">
            {translate('welcome.description')}
          </AppText>
        </Entrance>
      </View>
      <WelcomeActions />
      <LegalLinks />
    </ScrollScreen>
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
