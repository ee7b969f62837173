import Blinds from 'lucide-react-native/icons/blinds';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Music from 'lucide-react-native/icons/music';
import ShieldUser from 'lucide-react-native/icons/shield-user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPES } from '@/automations/recipes';
import { Banner } from '@/components/core/Banner';
import { Entrance } from '@/components/core/Entrance';
import { Icon } from '@/components/core/Icon';
import { IconTile } from '@/components/core/IconTile';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { InsetText } from '@/components/layout/Section';
import { useHubAutomations, useHubRole } from '@/data/automations';
import { useLocalizer } from '@/data/runtime';
import { describeHubError } from '@/screens/shared/errorText';
import { BackHeader } from '@/screens/shared/headers';
import { SPACING } from '@/theme/tokens';

import { RecipeCard } from './RecipeCard';

export function AutomationsScreen(): ReactElement {
  const { translate } = useLocalizer();
  const { data: automations, isLoading } = useHubAutomations();

  return (
    <ScrollScreen header={<BackHeader title={translate('automations.title')} />}>
      <FlowIllustration />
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

/** Health events lead through the hub to devices in the home. */
function FlowIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.tileGroup}>
        <IconTile icon={Footprints} color="activity" />
        <View style={styles.tileRow}>
          <IconTile icon={MoonStar} color="sleep" />
          <IconTile icon={Dumbbell} color="heart" />
        </View>
      </View>
      <Icon icon={ChevronsRight} color="textTertiary" />
      <IconTile icon={House} color="hub" size="huge" />
      <Icon icon={ChevronsRight} color="textTertiary" />
      <View style={styles.tileGroup}>
        <IconTile icon={Lightbulb} color="hub" />
        <View style={styles.tileRow}>
          <IconTile icon={Blinds} color="vitals" />
          <IconTile icon={Music} color="wellbeing" />
        </View>
      </View>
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
  illustration: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: SPACING.medium,
  },
  tileGroup: { alignItems: 'center', gap: SPACING.tiny },
  tileRow: { flexDirection: 'row', gap: SPACING.tiny },
});
