import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { BottomSheet } from '@/components/core/BottomSheet';
import { Button } from '@/components/core/Button';
import { InlineMessage } from '@/components/core/InlineMessage';
import { TextField } from '@/components/core/TextField';
import { useLocalizer } from '@/data/runtime';
import type { MetricKey } from '@/metrics/catalog';

import { useEntityIdForm } from './useEntityIdForm';

interface EntityIdSheetProps {
  metricKey: MetricKey;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits a metric's entity ID. A question appears inside the sheet, below the text it is about. */
export function EntityIdSheet({ metricKey, isVisible, onClose }: EntityIdSheetProps): ReactElement {
  const { translate } = useLocalizer();
  const form = useEntityIdForm(metricKey, onClose);
  const { question } = form;

  const footer = question ? (
    <>
      <Button
        variant="destructive"
        label={translate(`metricDetail.entity.questions.${question}.confirm`)}
        isLoading={form.isSaving}
        onPress={form.confirmQuestion}
      />
      <Button
        variant="secondary"
        label={translate('metricDetail.entity.keepEditing')}
        onPress={form.dismissQuestion}
      />
    </>
  ) : (
    <>
      <Button
        variant="text"
        icon={RotateCcw}
        label={translate('metricDetail.entity.reset')}
        isDisabled={form.text === form.defaultEntityId}
        onPress={() => form.changeText(form.defaultEntityId)}
      />
      <Button
        label={translate('common.save')}
        isLoading={form.isSaving}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible={isVisible}
      title={translate('metricDetail.entity.title')}
      closeLabel={translate('common.close')}
      onClose={form.requestClose}
      footer={footer}
    >
      <TextField
        isMono
        label={translate('metricDetail.entity.fieldLabel')}
        helperText={question ? undefined : translate('metricDetail.entity.help')}
        error={question ? undefined : form.error}
        keyboardType="ascii-capable"
        returnKeyType="done"
        value={form.text}
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
      />
      {question && (
        <InlineMessage
          tone="warning"
          title={translate(`metricDetail.entity.questions.${question}.title`)}
          hint={translate(`metricDetail.entity.questions.${question}.hint`)}
        />
      )}
    </BottomSheet>
  );
}
