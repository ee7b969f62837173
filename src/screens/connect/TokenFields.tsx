import { getStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import Clipboard from 'lucide-react-native/icons/clipboard';
import ExternalLink from 'lucide-react-native/icons/external-link';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { PressableScale } from '@/components/core/PressableScale';
import { TextLink } from '@/components/core/TextLink';
import { useShowToast } from '@/components/core/Toast';
import { useLocalizer } from '@/data/runtime';
import { addressInputSchema } from '@/hub/connectionInput';
import { useErrorToast } from '@/screens/shared/userActions';
import { createThemedStyles } from '@/theme/theme';
import { RADII, SIZES, SPACING } from '@/theme/tokens';

import { SecretField } from './ConnectField';
import type { ConnectForm } from './connectForm';

const HELP_STEP_NAMES = ['openProfile', 'chooseSecurity', 'createToken'] as const;

/** Explains how to create a token, and links to that page on the hub whose URL is in `form`. */
function TokenHelp({ form: { fields } }: { form: ConnectForm }): ReactElement {
  const { translate } = useLocalizer();
  const showErrorOnFailure = useErrorToast();
  const styles = useStyles();

  function openSecurityPage(): void {
    const { kind, baseUrl } = fields.getValues();
    const origin = addressInputSchema.safeParse({ kind, baseUrl }).data?.origins[0];
    if (origin) showErrorOnFailure(openURL(`${origin}/profile/security`));
    else void fields.trigger('baseUrl', { shouldFocus: true });
  }

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="row">
        {translate('connect.tokenHelp.title')}
      </AppText>
      {HELP_STEP_NAMES.map((name, index) => (
        <View key={name} accessible style={styles.step}>
          <View style={styles.stepNumber}>
            <AppText variant="badge">{index + 1}</AppText>
          </View>
          <AppText variant="bodySmall" color="textSecondary" style={styles.stepText}>
            {translate(`connect.tokenHelp.${name}`)}
          </AppText>
        </View>
      ))}
      <TextLink
        role="link"
        label={translate('connect.tokenHelp.link')}
        trailingIcon={ExternalLink}
        onPress={openSecurityPage}
      />
    </Card>
  );
}

/** The token, the alternative of signing in, and how to get a token. */
export function TokenFields({
  form,
  autoFocus,
}: {
  form: ConnectForm;
  autoFocus: boolean;
}): ReactElement {
  const { translate } = useLocalizer();
  const showToast = useShowToast();
  const showErrorOnFailure = useErrorToast();

  async function pasteToken(): Promise<void> {
    const text = (await getStringAsync()).trim();
    if (text === '') showToast({ message: translate('connect.clipboardEmpty') });
    else form.fields.setValue('token', text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <>
      <SecretField
        isMono
        form={form}
        name="token"
        label={translate('connect.tokenLabel')}
        helperText={translate('connect.testSaves')}
        showLabel={translate('connect.showToken')}
        hideLabel={translate('connect.hideToken')}
        autoFocus={autoFocus}
        autoComplete="off"
        importantForAutofill="no"
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
        trailing={
          <PressableScale
            disabled={form.isSubmitting}
            onPress={() => showErrorOnFailure(pasteToken())}
          >
            <Badge tone="accent" icon={Clipboard} label={translate('connect.paste')} />
          </PressableScale>
        }
      />
      <Button
        variant="secondary"
        icon={UserRound}
        label={translate('connect.signIn.select')}
        isDisabled={form.isSubmitting}
        onPress={() => form.selectStep('password')}
      />
      <TokenHelp form={form} />
    </>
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
