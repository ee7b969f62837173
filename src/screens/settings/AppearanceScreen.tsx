import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { playSelectionHaptic } from '@/components/core/feedback';
import { PressableScale } from '@/components/core/PressableScale';
import { SelectionMark } from '@/components/core/SelectionMark';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Footnote } from '@/components/layout/Section';
import { usePreference } from '@/data/preferences';
import { useLocalizer } from '@/data/runtime';
import { BackHeader } from '@/screens/shared/headers';
import { useSavePreferences } from '@/screens/shared/userActions';
import { APPEARANCES, type Preferences } from '@/stores/preferenceStore';
import { ColorSchemeContext, createThemedStyles, useTheme } from '@/theme/theme';
import { type ColorName, RADII, SIZES, SPACING } from '@/theme/tokens';

const ASPECT_RATIO = 0.66;

function PreviewColumn({ cardColors }: { cardColors: ColorName[] }): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.column}>
      {cardColors.map((color) => (
        <View key={color} style={styles.card}>
          <View style={[styles.icon, { backgroundColor: colors[color] }]} />
          <View style={styles.value} />
        </View>
      ))}
    </View>
  );
}

/** A miniature dashboard. For `system` its left column is dark and its right column light. */
function AppearancePreview({ appearance }: Pick<Preferences, 'appearance'>): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.preview}>
      <ColorSchemeContext value={appearance === 'system' ? 'dark' : appearance}>
        <PreviewColumn cardColors={['activity', 'sleep', 'nutrition']} />
      </ColorSchemeContext>
      <ColorSchemeContext value={appearance === 'system' ? 'light' : appearance}>
        <PreviewColumn cardColors={['heart', 'body', 'vitals']} />
      </ColorSchemeContext>
    </View>
  );
}

export function AppearanceScreen(): ReactElement {
  const styles = useStyles();
  const { translate } = useLocalizer();
  const selectedAppearance = usePreference('appearance');
  const savePreferences = useSavePreferences();
  const title = translate('settings.appearance.title');

  function selectAppearance(appearance: Preferences['appearance']): void {
    playSelectionHaptic();
    savePreferences({ appearance });
  }

  return (
    <ScrollScreen header={<BackHeader title={title} />}>
      <Card role="radiogroup" aria-label={title} style={styles.options}>
        {APPEARANCES.map((appearance) => (
          <PressableScale
            key={appearance}
            role="radio"
            aria-checked={appearance === selectedAppearance}
            onPress={() => selectAppearance(appearance)}
            style={styles.option}
          >
            <AppearancePreview appearance={appearance} />
            <AppText variant="row" numberOfLines={1} adjustsFontSizeToFit>
              {translate(`settings.appearance.options.${appearance}`)}
            </AppText>
            <SelectionMark isSelected={appearance === selectedAppearance} />
          </PressableScale>
        ))}
      </Card>
      <Footnote text={translate('settings.appearance.note')} />
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', gap: SPACING.medium },
  option: { flex: 1, alignItems: 'center', gap: SPACING.small },
  preview: {
    flexDirection: 'row',
    width: '100%',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: RADII.input,
    borderWidth: SIZES.border,
    borderColor: colors.borderStrong,
  },
  column: {
    flex: 1,
    gap: SPACING.small,
    paddingHorizontal: SPACING.tiny,
    paddingVertical: SPACING.medium,
    backgroundColor: colors.background,
  },
  card: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.small,
    borderWidth: SIZES.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: { width: SPACING.small, height: SPACING.small, borderRadius: RADII.full },
  value: { height: SIZES.track, borderRadius: RADII.full, backgroundColor: colors.track },
}));
