import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/dimensions';
import { useIsLargeText } from '@/theme/useIsLargeText';

import { TextLink } from './TextLink';

/** A row's icon and the gap after it. A row has no icon at large text sizes. */
const ICON_COLUMN_WIDTH = 48;

/** A `TextLink` that follows a `ListRow` with an icon, aligned with the row's text. */
export function ListRowLink(linkProps: ComponentProps<typeof TextLink>): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.container, !isLargeText && styles.indented]}>
      <TextLink {...linkProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'flex-start',
    marginTop: -SPACING.large,
    paddingHorizontal: SPACING.cardPadding,
  },
  indented: { marginLeft: ICON_COLUMN_WIDTH },
});
