import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/core/Button';
import { Card } from '@/components/core/Card';
import { Icon } from '@/components/core/Icon';
import { IconButton } from '@/components/core/IconButton';
import { ListRow } from '@/components/core/ListRow';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { SPACING } from '@/theme/tokens';

import { ConnectField, SecretField } from './ConnectField';
import type { ConnectForm } from './connectForm';

/** The two headers of a Cloudflare Access service token. */
const EXAMPLE_HEADER_NAMES = ['CF-Access-Client-Id', 'CF-Access-Client-Secret'];

interface HeaderFieldsProps {
  form: ConnectForm;
  index: number;
  onRemove: () => void;
}

function HeaderFields({ form, index, onRemove }: HeaderFieldsProps): ReactElement {
  const { translate } = useLocalizer();
  const labelParameters = { number: index + 1 };

  return (
    <View style={styles.header}>
      <ConnectField
        isMono
        form={form}
        name={`headers.${index}.name`}
        label={translate('connect.headers.nameLabel', labelParameters)}
        placeholder={EXAMPLE_HEADER_NAMES[index]}
        autoComplete="off"
        importantForAutofill="no"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.fields.setFocus(`headers.${index}.value`)}
        trailing={
          <IconButton
            variant="plain"
            icon={Trash}
            label={translate('connect.headers.remove', labelParameters)}
            onPress={onRemove}
          />
        }
      />
      <SecretField
        isMono
        form={form}
        name={`headers.${index}.value`}
        label={translate('connect.headers.valueLabel', labelParameters)}
        showLabel={translate('connect.headers.showValue')}
        hideLabel={translate('connect.headers.hideValue')}
        autoComplete="off"
        importantForAutofill="no"
        enterKeyHint="done"
      />
    </View>
  );
}

/** The custom headers of the address in `form`. */
export function AdvancedFields({ form }: { form: ConnectForm }): ReactElement {
  const { translate } = useLocalizer();
  const { control } = form.fields;
  const { fields: headers, append, remove } = useFieldArray({ control, name: 'headers' });
  const { errors } = useFormState({ control });
  const [isToggledOpen, setIsToggledOpen] = useState<boolean | null>(null);
  const isExpanded = errors.headers !== undefined || (isToggledOpen ?? headers.length > 0);

  return (
    <Card isPadded={false}>
      <ListRow
        icon={SlidersHorizontal}
        title={translate('connect.headers.advanced')}
        subtitle={
          headers.length > 0
            ? translate('connect.headers.count', { count: headers.length })
            : translate('connect.headers.title')
        }
        accessory={<Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textTertiary" />}
        isExpanded={isExpanded}
        onPress={() => setIsToggledOpen(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.content}>
          <InsetText variant="bodySmall">{translate('connect.headers.description')}</InsetText>
          {headers.map(({ id }, index) => (
            <HeaderFields key={id} form={form} index={index} onRemove={() => remove(index)} />
          ))}
          <Button
            variant="secondary"
            icon={Plus}
            label={translate('connect.headers.add')}
            isDisabled={form.isSubmitting}
            onPress={() => append({ name: '', value: '' })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.large, padding: SPACING.cardPadding, paddingTop: 0 },
  header: { gap: SPACING.small },
});
