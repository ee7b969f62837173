import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { MAX_BINDING_NAME_LENGTH } from '@/bindings/settings';
import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { useLocalizer } from '@/data/runtime';
import { getMetric, type MetricKey } from '@/metrics/catalog';
import { PLATFORM_NAME } from '@/screens/shared/platformName';

import { formatBoundMetric } from '../bindingText';
import { FormField } from './FormFields';
import { OptionsSection } from './OptionsSection';
import { PastReadingsSection } from './PastReadings';
import { PreviewCard } from './PreviewCard';
import { SourceSection } from './SourceSection';
import type { EditorProps } from './useBindingEditor';

interface FormPageProps extends EditorProps {
  onDelete: (bindingId: string) => void;
}

/** Tells a user who changes a binding's metric where the samples of the previous one are. */
function MetricChangeNotice({ metricKey }: { metricKey: MetricKey }): ReactElement {
  const { translate } = useLocalizer();
  const metric = formatBoundMetric(metricKey, translate);
  return (
    <InlineMessage
      tone="info"
      title={translate('bindings.metricChange.title', { metric })}
      hint={translate(`bindings.metricChange.${PLATFORM_NAME}`, { metric })}
    />
  );
}

export function FormPage({ editor, onDelete }: FormPageProps): ReactElement {
  const { translate } = useLocalizer();
  const { binding, settings } = editor;
  const { metricKey } = editor.values;

  return (
    <>
      <SourceSection editor={editor} />
      {binding && metricKey && metricKey !== binding.metricKey && (
        <MetricChangeNotice metricKey={binding.metricKey} />
      )}
      <PreviewCard editor={editor} />
      <FormField
        control={editor.control}
        name="name"
        label={translate('bindings.sheet.name')}
        placeholder={metricKey ? formatBoundMetric(metricKey, translate) : undefined}
        maxLength={MAX_BINDING_NAME_LENGTH}
      />
      {metricKey && <OptionsSection editor={editor} metric={getMetric(metricKey)} />}
      {!binding && settings && <PastReadingsSection editor={editor} />}
      {binding && (
        <Button
          variant="destructive"
          icon={Trash2}
          label={translate('bindings.sheet.delete')}
          onPress={() => onDelete(binding.id)}
        />
      )}
    </>
  );
}
