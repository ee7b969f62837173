import { useRouter } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { IconButton } from '@/components/core/IconButton';
import { StackHeader } from '@/components/layout/StackHeader';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

import { useGoBack } from './navigation';

function DemoMark(): ReactElement | null {
  const { translate } = useLocalizer();
  if (useAppMode() !== 'demo') return null;

  return (
    <Badge
      label={translate('navigation.demoMark')}
      icon={FlaskConical}
      tone="info"
      variant="plain"
    />
  );
}

function SettingsButton(): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  return (
    <IconButton
      icon={SettingsIcon}
      label={translate('common.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}

interface TabHeaderProps {
  eyebrow: string;
  title: string;
  /** An `IconButton` before the Settings button. */
  actions?: ReactNode;
}

/** The large title of a tab screen. Render it inside the screen margins. */
export function TabHeader({ eyebrow, title, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <View style={styles.eyebrow}>
          <AppText variant="sectionLabel" color="textTertiary">
            {eyebrow}
          </AppText>
          <DemoMark />
        </View>
        <AppText role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </View>
      {actions}
      <SettingsButton />
    </View>
  );
}

/** A stack header whose back button returns to the previous screen. */
export function BackHeader(props: ComponentProps<typeof StackHeader>): ReactElement {
  const { translate } = useLocalizer();
  const goBack = useGoBack();
  return (
    <StackHeader
      backAction={{ label: translate('common.back'), onPress: goBack }}
      badge={<DemoMark />}
      {...props}
    />
  );
}

const SETUP_STEP_COUNT = 2;

interface SetupHeaderProps {
  currentStep: number;
  onBack: () => void;
}

/** The header of the two steps of a first connection. */
export function SetupHeader({ currentStep, onBack }: SetupHeaderProps): ReactElement {
  const { translate } = useLocalizer();
  const progress = { currentStep, stepCount: SETUP_STEP_COUNT };
  return (
    <StackHeader
      backAction={{ label: translate('common.back'), onPress: onBack }}
      steps={{ ...progress, label: translate('connect.step', progress) }}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.textInset,
    paddingVertical: SPACING.medium,
  },
  eyebrow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.small },
  text: { flex: 1, gap: SPACING.micro },
});
