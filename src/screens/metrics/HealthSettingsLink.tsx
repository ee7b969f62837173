import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/components/core/TextLink';
import { useLocalizer } from '@/screens/shared/runtimeHooks';
import { useOpenHealthSettings } from '@/screens/shared/useOpenHealthSettings';
import { SPACING } from '@/theme/dimensions';
import { useIsLargeText } from '@/theme/useIsLargeText';

/** A row's icon and the gap after it. A row has no icon at large text sizes. */
const ROW_ICON_COLUMN_WIDTH = 48;

/** Opens the system's health access page. It is aligned under the caption of a `ListRow`. */
export function HealthSettingsLink(): ReactElement {
  const { translate } = useLocalizer();
  const openHealthSettings = useOpenHealthSettings();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.indented]}>
      <TextLink
        label={translate('common.openSettings')}
        trailingIcon={ArrowUpRight}
        onPress={openHealthSettings}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.large,
    paddingHorizontal: SPACING.cardPadding,
  },
  indented: { marginLeft: ROW_ICON_COLUMN_WIDTH },
});
