import { setStringAsync } from 'expo-clipboard';
import { useRouter } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Copy from 'lucide-react-native/icons/copy';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Footprints from 'lucide-react-native/icons/footprints';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Pause from 'lucide-react-native/icons/pause';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCwOff from 'lucide-react-native/icons/refresh-cw-off';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HubAutomation } from '@/automations/hubAutomations';
import type { Recipe, RecipeKey, SettingValues } from '@/automations/recipes';
import { AppText } from '@/components/core/AppText';
import { Badge } from '@/components/core/Badge';
import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { ConfirmDialog } from '@/components/core/ConfirmDialog';
import { playErrorHaptic, playSuccessHaptic } from '@/components/core/feedback';
import { IconCaption } from '@/components/core/IconCaption';
import { InlineMessage } from '@/components/core/InlineMessage';
import { ListRow } from '@/components/core/ListRow';
import { Skeleton } from '@/components/core/Skeleton';
import { TextLink } from '@/components/core/TextLink';
import { useHubRole, useRecipe } from '@/data/automations';
import { useLocalizer, useNow } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { useOpenHub } from '@/screens/hub/useOpenHub';
import { describeHubError } from '@/screens/shared/errorText';
import { useErrorToast } from '@/screens/shared/userActions';
import { type ColorName, SIZES, SPACING } from '@/theme/tokens';

import { CopiedSheet } from './CopiedSheet';
import { SettingStepper } from './SettingStepper';

const RECIPE_ICONS: Record<RecipeKey, { icon: LucideIcon; iconColor: ColorName }> = {
  step_goal: { icon: Footprints, iconColor: 'activity' },
  good_morning: { icon: Sunrise, iconColor: 'hub' },
  short_night: { icon: MoonStar, iconColor: 'sleep' },
  workout_ended: { icon: Dumbbell, iconColor: 'heart' },
  sync_stopped: { icon: RefreshCwOff, iconColor: 'info' },
};

interface RecipeCardProps {
  recipe: Recipe;
  /** Undefined unless the hub has the recipe. */
  automation: HubAutomation | undefined;
  /** Whether `automation` is still unknown. */
  isLoading: boolean;
}

/** A recipe with its settings, its state on the hub, and the actions that the user's role allows. */
export function RecipeCard({ recipe, automation, isLoading }: RecipeCardProps): ReactElement {
  const { translate } = useLocalizer();
  const isAdministrator = useHubRole() === 'administrator';
  const { entityId, missingMetric, createYaml, saveMutation } = useRecipe(recipe);
  const [editedValues, setEditedValues] = useState<SettingValues>({});

  const title = translate(`automations.recipes.${recipe.key}.title`);
  const values = { ...automation?.values, ...editedValues };
  const watchesOtherSensor = (automation?.entityId ?? entityId) !== entityId;
  const hasEdits = recipe.settings.some(({ name }) => values[name] !== automation?.values[name]);
  const canSave = automation ? hasEdits || watchesOtherSensor : !missingMetric;

  function saveRecipe(): void {
    saveMutation.mutate(values, {
      onError: playErrorHaptic,
      onSuccess(result) {
        if (result === 'notLoaded') return playErrorHaptic();
        playSuccessHaptic();
        setEditedValues({});
      },
    });
  }

  return (
    <Card role="group" aria-label={title} isPadded={false} style={styles.card}>
      <ListRow
        {...RECIPE_ICONS[recipe.key]}
        title={title}
        subtitle={translate(`automations.recipes.${recipe.key}.description`)}
      />
      <View style={styles.body}>
        {automation && <AutomationStatus automation={automation} />}
        {recipe.settings.map((setting) => (
          <SettingStepper
            key={setting.name}
            setting={setting}
            value={values[setting.name] ?? setting.defaultValue}
            isDisabled={isLoading || saveMutation.isPending}
            onChange={(value) => setEditedValues({ ...editedValues, [setting.name]: value })}
          />
        ))}
        {missingMetric && <MissingMetricNotice metric={missingMetric} />}
        {watchesOtherSensor && (
          <InlineMessage
            tone="warning"
            title={translate('automations.otherSensor.title')}
            hint={translate('automations.otherSensor.hint', { entityId })}
          />
        )}
        {saveMutation.data === 'notLoaded' && !automation && (
          <InlineMessage
            tone="warning"
            title={translate('automations.notLoaded.title')}
            hint={translate('automations.notLoaded.hint')}
          />
        )}
        {saveMutation.error && (
          <InlineMessage tone="error" {...describeHubError(saveMutation.error, translate)} />
        )}
        {isLoading && <Skeleton height={SIZES.button} radius="button" />}
        {isAdministrator && !isLoading && canSave && (
          <Button
            variant={automation ? 'primary' : 'secondary'}
            icon={automation ? undefined : Plus}
            label={translate(automation ? 'automations.saveChanges' : 'automations.add')}
            isLoading={saveMutation.isPending}
            onPress={saveRecipe}
          />
        )}
        {!isAdministrator && !missingMetric && <CopyButton createYaml={() => createYaml(values)} />}
        {automation && <AutomationLinks recipe={recipe} editorPath={automation.editorPath} />}
      </View>
    </Card>
  );
}

function AutomationStatus({ automation }: { automation: HubAutomation }): ReactElement {
  const { translate, formatDayAndTime } = useLocalizer();
  const now = useNow();
  const { isOn, lastRunAt } = automation;
  return (
    <View role="status" style={styles.row}>
      {isOn ? (
        <Badge tone="success" icon={Check} label={translate('automations.added')} />
      ) : (
        <Badge tone="neutral" icon={Pause} label={translate('automations.turnedOff')} />
      )}
      <AppText variant="caption" color="textTertiary">
        {lastRunAt === null
          ? translate('automations.neverRun')
          : translate('automations.lastRun', { time: formatDayAndTime(lastRunAt, now) })}
      </AppText>
    </View>
  );
}

function MissingMetricNotice({ metric }: { metric: MetricDef }): ReactElement {
  const { translate } = useLocalizer();
  const router = useRouter();
  const parameters = { metric: translate(metric.labelKey) };
  return (
    <View style={styles.notice}>
      <IconCaption
        icon={TriangleAlert}
        iconColor="warning"
        text={translate('automations.metricOff', parameters)}
      />
      <TextLink
        label={translate('automations.showMetric', parameters)}
        trailingIcon={ChevronRight}
        onPress={() => router.navigate(`/metric/${metric.key}`)}
      />
    </View>
  );
}

function CopyButton({ createYaml }: { createYaml: () => string }): ReactElement {
  const { translate } = useLocalizer();
  const showErrorOnFailure = useErrorToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function copyYaml(): Promise<void> {
    await setStringAsync(createYaml());
    playSuccessHaptic();
    setIsSheetVisible(true);
  }

  return (
    <>
      <Button
        variant="secondary"
        icon={Copy}
        label={translate('automations.copy')}
        onPress={() => showErrorOnFailure(copyYaml())}
      />
      <CopiedSheet
        namespace="automations"
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

function AutomationLinks({
  recipe,
  editorPath,
}: {
  recipe: Recipe;
  editorPath: string;
}): ReactElement {
  const { translate } = useLocalizer();
  const { deleteMutation } = useRecipe(recipe);
  const openHub = useOpenHub();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const title = translate(`automations.recipes.${recipe.key}.title`);

  function showDialog(): void {
    deleteMutation.reset();
    setIsDialogVisible(true);
  }

  return (
    <View style={styles.row}>
      <TextLink
        role="link"
        label={translate('automations.open')}
        trailingIcon={ArrowUpRight}
        onPress={() => openHub(editorPath)}
      />
      <TextLink
        color="textSecondary"
        label={translate('automations.remove')}
        onPress={showDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isDialogVisible}
        title={translate('automations.removal.title', { title })}
        description={translate('automations.removal.description')}
        confirmLabel={translate('automations.remove')}
        cancelLabel={translate('common.cancel')}
        isLoading={deleteMutation.isPending}
        error={deleteMutation.error ? describeHubError(deleteMutation.error, translate) : undefined}
        onConfirm={() => deleteMutation.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.tiny, paddingBottom: SPACING.cardPadding },
  body: { gap: SPACING.small, paddingHorizontal: SPACING.cardPadding },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.large,
  },
  notice: { paddingTop: SPACING.tiny },
});
