import Bell from 'lucide-react-native/icons/bell';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPES } from '@/automations/recipes';
import { AppText } from '@/components/core/AppText';
import { Banner } from '@/components/core/Banner';
import { Card } from '@/components/core/Card';
import { Entrance } from '@/components/core/Entrance';
import { IconTile } from '@/components/core/IconTile';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { InsetText } from '@/components/layout/Section';
import { useHubAutomations, useHubRole } from '@/data/automations';
import { useLocalizer } from '@/data/runtime';
import { describeHubError } from '@/screens/shared/describeHubError';
import { BackHeader } from '@/screens/shared/headers';
import { SPACING } from '@/theme/tokens';

import { RecipeCard } from './RecipeCard';

const EXAMPLE_STEP_COUNT = '10240';

export function AutomationsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { data: automations, isLoading } = useHubAutomations();

  return (
    <ScrollScreen header={<BackHeader title={translate('automations.title')} />}>
      <NotificationIllustration />
      <InsetText>{translate('automations.introduction')}</InsetText>
      <HubBanner />
      {Object.values(RECIPES).map((recipe, index) => (
        <Entrance key={recipe.key} index={index}>
          <RecipeCard
            recipe={recipe}
            automation={automations?.[recipe.key]}
            isLoading={isLoading}
          />
        </Entrance>
      ))}
    </ScrollScreen>
  );
}

/** A stack of hub notifications, with the step goal's on top. */
function NotificationIllustration(): ReactElement {
  const { translate } = useLocalizer();
  return (
    <View aria-hidden style={styles.stack}>
      <Card style={styles.lowerCard} />
      <Card tint="hub" style={styles.notification}>
        <IconTile icon={Bell} color="hub" size="large" />
        <View style={styles.notificationText}>
          <AppText variant="caption" color="textSecondary">
            {translate('automations.notificationSource')}
          </AppText>
          <AppText variant="row">
            {translate('automations.recipes.step_goal.message', { steps: EXAMPLE_STEP_COUNT })}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

/** Explains why the cards cannot add an automation, or cannot show which ones the hub has. */
function HubBanner(): ReactElement | null {
  const { translate } = useLocalizer();
  const role = useHubRole();
  const { error, refetch } = useHubAutomations();

  if (role === 'demo') {
    return (
      <Banner
        tone="info"
        icon={FlaskConical}
        title={translate('common.demoData')}
        description={translate('automations.demoNote')}
      />
    );
  }
  if (role === 'member') {
    return (
      <Banner
        tone="info"
        icon={ShieldUser}
        title={translate('automations.notAdministrator.title')}
        description={translate('automations.notAdministrator.description')}
      />
    );
  }
  if (!error) return null;
  const { title, hint } = describeHubError(error, translate);
  return (
    <Banner
      tone="error"
      icon={CircleAlert}
      title={title}
      description={hint}
      action={{ label: translate('common.tryAgain'), onPress: () => void refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  stack: { paddingBottom: SPACING.small },
  lowerCard: {
    position: 'absolute',
    top: SPACING.large,
    bottom: 0,
    left: SPACING.large,
    right: SPACING.large,
  },
  notification: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  notificationText: { flex: 1, gap: SPACING.micro },
});
