import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { IconCaption } from '@/components/core/IconCaption';
import { InlineMessage, type Message } from '@/components/core/InlineMessage';
import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { MetricIcon } from '@/components/core/MetricIcon';
import { TextField } from '@/components/core/TextField';
import { InsetText, Section } from '@/components/layout/Section';
import { useCanRenameEntities } from '@/data/household';
import { useAppMode, useLocalizer } from '@/data/runtime';
import { getDefaultEntityId, personNameSchema } from '@/hub/entityId';
import { getMetric } from '@/metrics/catalog';

const EXAMPLE_METRIC = getMetric('steps');

/** Shows the friendly name and the entity ID that `typedName` gives one metric. */
function EntityPreview({ typedName }: { typedName: string }): ReactElement {
  const { translate } = useLocalizer();
  const personName = personNameSchema.safeParse(typedName).data ?? null;
  const metric = translate(EXAMPLE_METRIC.labelKey);

  return (
    <Section title={translate('household.preview')}>
      <ListGroup>
        <ListRow
          isSubtitleMono
          leading={<MetricIcon metricKey={EXAMPLE_METRIC.key} />}
          title={personName ? translate('hubEntity.personalName', { metric, personName }) : metric}
          subtitle={getDefaultEntityId(EXAMPLE_METRIC.key, personName)}
        />
      </ListGroup>
    </Section>
  );
}

interface NamePageProps {
  typedName: string;
  error: Message | undefined;
  isSaving: boolean;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** The name field, with a live preview of the entities that it gives. */
export function NamePage({
  typedName,
  error,
  isSaving,
  onChangeText,
  onSubmit,
}: NamePageProps): ReactElement {
  const { translate } = useLocalizer();
  const isInSetup = useAppMode() === 'setup';
  const canRename = useCanRenameEntities();

  return (
    <>
      <InsetText>{translate('household.description')}</InsetText>
      {canRename ? (
        <TextField
          label={translate('household.nameLabel')}
          placeholder={translate('household.namePlaceholder')}
          value={typedName}
          error={error}
          readOnly={isSaving}
          autoCapitalize="words"
          autoComplete="given-name"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={onChangeText}
          onSubmitEditing={onSubmit}
        />
      ) : (
        <InlineMessage
          tone="info"
          title={translate('household.needsAdministrator.title')}
          hint={translate('household.needsAdministrator.hint')}
        />
      )}
      <EntityPreview typedName={typedName} />
      {canRename && !isInSetup && (
        <IconCaption icon={Info} text={translate('household.renameNote')} />
      )}
    </>
  );
}
