import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { Toggle } from '@/components/core/Toggle';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { getPreferredUnit } from '@/metrics/units';
import { SPACING } from '@/theme/tokens';

import { getAcceptedValue } from '../form/createPreview';
import { enableAcceptedRange } from '../form/formChanges';
import { NumberFieldRow } from './NumberFieldRow';
import type { EditorProps } from './useBindingEditor';

interface AcceptedRangeSectionProps extends EditorProps {
  metric: MetricDef;
}

export function AcceptedRangeSection({ editor, metric }: AcceptedRangeSectionProps): ReactElement {
  const localizer = useLocalizer();
  const { translate, formatUnit, units } = localizer;
  const { values, setValues, preview } = editor;
  const isWeight = metric.key === 'weight';
  const messageName = isWeight ? 'sharedScale' : 'limit';
  const title = translate(`bindings.range.${messageName}`);
  const unit = formatUnit(getPreferredUnit(metric, units));

  function handleToggle(isOn: boolean): void {
    if (isOn) setValues(enableAcceptedRange(values, getAcceptedValue(preview), localizer));
    else setValues({ ...values, hasAcceptedRange: false });
  }

  return (
    <ListGroup>
      <ListRow
        icon={isWeight ? Users : SlidersHorizontal}
        iconColor="info"
        title={title}
        subtitle={translate(`bindings.range.${messageName}Caption`)}
        control={<Toggle label={title} isOn={values.hasAcceptedRange} onChange={handleToggle} />}
      />
      {values.hasAcceptedRange && (
        <View style={styles.bounds}>
          <InsetText>{translate('bindings.range.title')}</InsetText>
          <NumberFieldRow
            control={editor.control}
            fields={[
              { name: 'rangeMin', label: translate('bindings.range.min', { unit }) },
              { name: 'rangeMax', label: translate('bindings.range.max', { unit }) },
            ]}
          />
          {metric.kind === 'correlation' && (
            <InsetText variant="caption">{translate('bindings.range.systolicNote')}</InsetText>
          )}
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ bounds: { gap: SPACING.small, padding: SPACING.cardPadding } });
