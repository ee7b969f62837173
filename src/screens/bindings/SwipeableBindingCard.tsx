import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/core/AppText';
import { playImpactHaptic } from '@/components/core/feedback';
import { Icon } from '@/components/core/Icon';
import { PressableScale } from '@/components/core/PressableScale';
import { useLocalizer } from '@/data/runtime';
import { getTint } from '@/theme/colors';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SPACING } from '@/theme/tokens';

import { BindingCard, type BindingCardProps } from './BindingCard';

const MIN_ACTION_WIDTH = 84;

/** A `BindingCard` that reveals a delete button when it is swiped to the left. */
export function SwipeableBindingCard({ onEdit, ...cardProps }: BindingCardProps): ReactElement {
  const { translate } = useLocalizer();
  const styles = useStyles();
  const [isSwiped, setIsSwiped] = useState(false);

  // The release of a swipe, and the tap that closes it, also reach the card as presses.
  function handleEdit(): void {
    if (!isSwiped) onEdit();
  }

  function renderDeleteButton(): ReactElement {
    return (
      <PressableScale
        aria-hidden={!isSwiped}
        tabIndex={isSwiped ? 0 : -1}
        onPress={cardProps.onDelete}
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
      <BindingCard {...cardProps} onEdit={handleEdit} />
    </Swipeable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { overflow: 'visible' },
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
