import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Card } from '@/components/core/Card';
import { TextLink } from '@/components/core/TextLink';
import { useLocalizer } from '@/data/runtime';
import { createHubUrlSchema } from '@/hub/hubAddress';
import type { HubCredentials } from '@/runtime/connectionActions';
import { useErrorToast } from '@/screens/shared/userActions';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

const STEP_NAMES = ['openProfile', 'chooseSecurity', 'createToken'] as const;

/** Explains how to create a token, and links to that page on the hub whose URL is in `form`. */
export function TokenHelp({ form }: { form: UseFormReturn<HubCredentials> }): ReactElement {
  const { translate } = useLocalizer();
  const showErrorOnFailure = useErrorToast();
  const styles = useStyles();

  function openSecurityPage(): void {
    const { kind, baseUrl } = form.getValues();
    const origin = createHubUrlSchema(kind).safeParse(baseUrl).data;
    if (origin) showErrorOnFailure(openURL(`${origin}/profile/security`));
    else void form.trigger('baseUrl', { shouldFocus: true });
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="row">
        {translate('connect.tokenHelp.title')}
      </AppText>
      {STEP_NAMES.map((name, index) => (
        <View key={name} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="badge">{index + 1}</AppText>
          </View>
          <AppText variant="bodySmall" color="textSecondary" style={styles.stepText}>
            {translate(`connect.tokenHelp.${name}`)}
          </AppText>
        </View>
      ))}
      <View>
        <AppText variant="caption" color="textTertiary">
          {translate('connect.tokenHelp.administratorNote')}
        </AppText>
        <TextLink
          role="link"
          label={translate('connect.tokenHelp.link')}
          trailingIcon={ExternalLink}
          onPress={openSecurityPage}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: SPACING.small, paddingBottom: SPACING.micro },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  stepNumber: {
    minWidth: SIZES.selectionMark,
    minHeight: SIZES.selectionMark,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceRaised,
  },
  stepText: { flex: 1 },
}));
