import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BrandFill } from '@/components/brand/BrandFill';
import { AppText } from '@/components/core/AppText';
import { useLocalizer } from '@/data/runtime';
import { RADII, SPACING } from '@/theme/tokens';

/** Overlaps the top border of a card, so that it takes no width from the metric's name. */
export function ProMark(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <View style={styles.mark}>
      <BrandFill borderRadius={RADII.small} />
      <AppText variant="tabLabel" color="textOnBrand">
        {translate('common.pro')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: -SPACING.medium / 2,
    right: SPACING.large,
    paddingHorizontal: SPACING.small,
  },
});
