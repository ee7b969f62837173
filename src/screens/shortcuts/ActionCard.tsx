import type { LucideIcon } from 'lucide-react-native';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { ShortcutAction } from '@/commands/commandCatalog';
import { Card } from '@/components/core/Card';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { useLocalizer } from '@/data/runtime';
import { type ColorName, SPACING } from '@/theme/tokens';

import { ReplyPanel } from './ReplyPanel';
import { RunButton } from './RunButton';
import { useShortcutAction } from './useShortcutAction';

interface ActionCardProps {
  action: ShortcutAction;
  icon: LucideIcon;
  iconColor: ColorName;
  onChangeParameter?: () => void;
}

/** An action with its Siri phrase or pin button, its run button and its most recent reply. */
export function ActionCard({
  action,
  icon,
  iconColor,
  onChangeParameter,
}: ActionCardProps): ReactElement {
  const { translate } = useLocalizer();
  const { isLocked, isRunning, reply, runAction, pinAction } = useShortcutAction(action);
  const isAndroid = Platform.OS === 'android';
  const { title, siriPhrase, metric } = action;

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        title={title}
        subtitle={isAndroid ? undefined : translate('shortcuts.ios.phrase', { phrase: siriPhrase })}
        icon={icon}
        iconColor={iconColor}
        titleIcon={onChangeParameter && ChevronsUpDown}
        onPress={onChangeParameter}
        control={
          <>
            {isAndroid && (
              <IconButton
                icon={Pin}
                variant="plain"
                label={translate('shortcuts.android.pin', { action: title })}
                onPress={pinAction}
              />
            )}
            <RunButton
              actionTitle={title}
              isLocked={isLocked}
              isRunning={isRunning}
              onPress={runAction}
            />
          </>
        }
      />
      {reply && <ReplyPanel reply={reply} metric={metric} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.tiny } });
