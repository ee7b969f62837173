import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';

import { Button } from '@/components/core/Button';
import { useLocalizer } from '@/data/runtime';
import { getMetric } from '@/metrics/catalog';

import { formatBoundMetric } from '../formatBindingValues';
import { useBindingListActions } from '../useBindingListActions';
import { AcceptedRangeSection } from './AcceptedRangeSection';
import { FormField } from './FormField';
import { PreviewCard } from './PreviewCard';
import { SourceSection } from './SourceSection';
import type { EditorProps } from './useBindingEditor';

interface FormPageProps extends EditorProps {
  onClose: () => void;
}

export function FormPage({ editor, onClose }: FormPageProps): ReactElement {
  const { translate } = useLocalizer();
  const { deleteWithUndo } = useBindingListActions();
  const { binding } = editor;
  const { metricKey } = editor.values;

  function handleDelete(bindingId: string): void {
    onClose();
    deleteWithUndo(bindingId);
  }

  return (
    <>
      <SourceSection editor={editor} />
      <FormField
        control={editor.control}
        name="name"
        label={translate('bindings.sheet.name')}
        placeholder={metricKey ? formatBoundMetric(metricKey, translate) : undefined}
      />
      {metricKey && <AcceptedRangeSection editor={editor} metric={getMetric(metricKey)} />}
      <PreviewCard editor={editor} />
      {binding && (
        <Button
          variant="destructive"
          icon={Trash2}
          label={translate('bindings.sheet.delete')}
          onPress={() => handleDelete(binding.id)}
        />
      )}
    </>
  );
}
