import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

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
import { SPACING } from '@/theme/tokens';

import { AppearancePreview } from './AppearancePreview';

export function AppearanceScreen(): ReactElement {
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

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: SPACING.medium },
  option: { flex: 1, alignItems: 'center', gap: SPACING.small },
});
