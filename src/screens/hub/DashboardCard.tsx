import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Copy from 'lucide-react-native/icons/copy';
import Info from 'lucide-react-native/icons/info';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { IconCaption } from '@/components/core/IconCaption';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListRow } from '@/components/core/ListRow';
import { TextLink } from '@/components/core/TextLink';
import { useHubRole } from '@/data/automations';
import { useHubDashboard } from '@/data/hubDashboard';
import { useLocalizer } from '@/data/runtime';
import { CopiedSheet } from '@/screens/automations/CopiedSheet';
import { describeHubError } from '@/screens/shared/errorText';
import { SPACING } from '@/theme/tokens';

import { useOpenHub } from './useOpenHub';

interface DashboardCardProps {
  /** The title until the dashboard has been added. */
  title: string;
  /** Whether the hub is known to have the dashboard already. */
  isOnHub?: boolean;
  control?: ReactElement;
}

/** Adds, updates, opens or copies the hub's health dashboard, as far as the user's role allows. */
export function DashboardCard({
  title,
  isOnHub = false,
  control,
}: DashboardCardProps): ReactElement {
  const { translate } = useLocalizer();
  const role = useHubRole();
  const { getPagePath, createYaml, saveMutation } = useHubDashboard();
  const openHub = useOpenHub();
  const [wasSaved, setWasSaved] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const copyMutation = useMutation({
    onMutate: () => saveMutation.reset(),
    async mutationFn() {
      const yaml = await createYaml();
      if (yaml === null) return 'empty';
      await setStringAsync(yaml);
      playSuccessHaptic();
      return 'copied';
    },
  });
  const isAdded = isOnHub || wasSaved;
  const error = saveMutation.error ?? copyMutation.error;

  function saveAndOpen(options: { discardsEdits: boolean }): void {
    setIsDialogVisible(false);
    copyMutation.reset();
    saveMutation.mutate(options, {
      onError: playErrorHaptic,
      onSuccess(result) {
        setIsDialogVisible(result === 'edited');
        if (result !== 'saved') return;
        playSuccessHaptic();
        setWasSaved(true);
        openHub(getPagePath());
      },
    });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <ListRow
        icon={isAdded ? CircleCheck : LayoutDashboard}
        iconColor={isAdded ? 'success' : 'hub'}
        title={isAdded ? translate('hubDashboard.added') : title}
        subtitle={translate(isAdded ? 'hubDashboard.addedDescription' : 'hubDashboard.description')}
        control={control}
      />
      <View style={styles.body}>
        {error && <InlineMessage tone="error" {...describeHubError(error, translate)} />}
        {(saveMutation.data === 'empty' || copyMutation.data === 'empty') && (
          <InlineMessage
            tone="warning"
            title={translate('hubDashboard.empty.title')}
            hint={translate('hubDashboard.empty.hint')}
          />
        )}
        {role === 'administrator' ? (
          <Button
            variant="secondary"
            icon={isAdded ? RefreshCw : undefined}
            label={translate(isAdded ? 'hubDashboard.update' : 'hubDashboard.add')}
            isLoading={saveMutation.isPending}
            onPress={() => saveAndOpen({ discardsEdits: false })}
          />
        ) : (
          <IconCaption
            icon={Info}
            text={translate(
              role === 'demo' ? 'hubDashboard.demoNote' : 'hubDashboard.notAdministrator',
            )}
          />
        )}
      </View>
      <View style={styles.links}>
        <TextLink
          label={translate(copyMutation.isPending ? 'hubDashboard.copying' : 'hubDashboard.copy')}
          trailingIcon={Copy}
          onPress={() => copyMutation.mutate()}
        />
        {role !== 'demo' && (
          <TextLink
            role="link"
            label={translate(isAdded ? 'hubDashboard.open' : 'hubDashboard.openHub')}
            trailingIcon={ArrowUpRight}
            onPress={() => openHub(isAdded ? getPagePath() : '')}
          />
        )}
      </View>
      <CopiedSheet
        namespace="hubDashboard"
        isVisible={copyMutation.data === 'copied'}
        onClose={copyMutation.reset}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={translate('hubDashboard.replacement.title')}
        description={translate('hubDashboard.replacement.description')}
        confirmLabel={translate('hubDashboard.replacement.confirm')}
        cancelLabel={translate('hubDashboard.replacement.cancel')}
        onConfirm={() => saveAndOpen({ discardsEdits: true })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.tiny },
  body: { gap: SPACING.medium, paddingHorizontal: SPACING.cardPadding },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
    paddingHorizontal: SPACING.cardPadding,
    paddingTop: SPACING.tiny,
  },
});
