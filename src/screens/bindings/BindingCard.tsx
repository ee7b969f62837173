import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Binding } from '@/bindings/binding';
import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { playImpactHaptic } from '@/components/core/feedback';
import { Icon } from '@/components/core/Icon';
import { PressableScale } from '@/components/core/PressableScale';
import { Toggle } from '@/components/core/Toggle';
import { useAreBindingsPaused } from '@/data/bindings';
import { useIsEntitled } from '@/data/entitlement';
import { useLocalizer } from '@/data/runtime';
import type { Localizer } from '@/i18n/localizer';
import { getTint } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { BindingStatusList } from './BindingStatusList';
import { BindingHeading, ValuePanel } from './BindingSummary';
import { formatBoundMetric, formatHubValue, formatReadingValue } from './bindingText';
import { useBindingControls } from './useBindingControls';

const MIN_ACTION_WIDTH = 84;

interface CardContentProps {
  binding: Binding;
  onPress: () => void;
}

interface BindingCardProps {
  binding: Binding;
  /** Called on a press with Pro. Without Pro, a press shows the binding's readings. */
  onEdit: () => void;
}

function formatCardLabel(
  { name, metricKey, recentReadings: [reading] }: Binding,
  localizer: Localizer,
): string {
  const { translate } = localizer;
  const metric = formatBoundMetric(metricKey, translate);
  if (!reading) return translate('bindings.card.labelWithoutValue', { name, metric });

  const hubValue = formatHubValue(metricKey, reading.hubValue, localizer).text;
  const value = formatReadingValue(metricKey, reading, localizer).text;
  return translate('bindings.card.label', { name, hubValue, value, metric });
}

function CardContent({ binding, onPress }: CardContentProps): ReactElement {
  const localizer = useLocalizer();
  const { translate } = localizer;
  const styles = useStyles();
  const { setEnabled, deleteWithUndo } = useBindingControls();
  const isEntitled = useIsEntitled('bindings');
  const { id, name } = binding;
  const isMuted = useAreBindingsPaused() || !binding.enabled;

  return (
    <Card style={styles.stack}>
      <PressableScale
        aria-label={formatCardLabel(binding, localizer)}
        accessibilityHint={isEntitled ? translate('bindings.card.editHint') : undefined}
        accessibilityActions={[{ name: 'delete', label: translate('bindings.card.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'delete') deleteWithUndo(id);
        }}
        onPress={onPress}
        style={styles.stack}
      >
        <View style={styles.header}>
          <BindingHeading binding={binding} title={name} isMuted={isMuted} />
        </View>
        <ValuePanel binding={binding} isMuted={isMuted} />
      </PressableScale>
      <BindingStatusList binding={binding} />
      {/* A sibling of the pressable, because a screen reader cannot reach a nested control. */}
      <View style={styles.toggle}>
        <Toggle
          label={translate('bindings.card.toggle', { name })}
          isOn={binding.enabled}
          onChange={(isEnabled) => setEnabled(binding, isEnabled)}
        />
      </View>
    </Card>
  );
}

/** A binding with its last reading and its status. A swipe to the left reveals a delete button. */
export function BindingCard({ binding, onEdit }: BindingCardProps): ReactElement {
  const { translate } = useLocalizer();
  const styles = useStyles();
  const { deleteWithUndo, showReadings } = useBindingControls();
  const isEntitled = useIsEntitled('bindings');
  const [isSwiped, setIsSwiped] = useState(false);

  // The release of a swipe, and the tap that closes it, also reach the card as presses.
  function handlePress(): void {
    if (isSwiped) return;
    if (isEntitled) onEdit();
    else showReadings(binding.id);
  }

  function renderDeleteButton(): ReactElement {
    return (
      <PressableScale
        aria-hidden={!isSwiped}
        disabled={!isSwiped}
        onPress={() => deleteWithUndo(binding.id)}
        style={styles.deleteButton}
      >
        <Icon icon={Trash2} size="large" color="error" />
        <AppText variant="label" color="error">
          {translate('bindings.card.delete')}
        </AppText>
      </PressableScale>
    );
  }

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableWillOpen={playImpactHaptic}
      onSwipeableClose={() => setIsSwiped(false)}
      containerStyle={styles.container}
    >
      <CardContent binding={binding} onPress={handlePress} />
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'visible' },
  stack: { gap: SPACING.medium },
  header: { paddingRight: SIZES.touchTarget + SPACING.medium },
  toggle: { position: 'absolute', top: SPACING.cardPadding, right: SPACING.cardPadding },
  deleteButton: {
    minWidth: MIN_ACTION_WIDTH,
    alignItems: 'center',
    gap: SPACING.tiny,
    marginLeft: SPACING.medium,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.card,
    backgroundColor: getTint(colors, 'error'),
  },
}));
