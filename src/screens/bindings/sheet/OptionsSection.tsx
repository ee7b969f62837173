import ListPlus from 'lucide-react-native/icons/list-plus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getBindingKind } from '@/bindings/settings';
import { ListGroup } from '@/components/core/ListGroup';
import { ToggleRow } from '@/components/core/ToggleRow';
import { InsetText } from '@/components/layout/Section';
import { useUserWeight } from '@/data/bindings';
import { useLocalizer } from '@/data/runtime';
import type { MetricDef } from '@/metrics/catalog';
import { getPreferredUnit } from '@/metrics/units';
import { SPACING } from '@/theme/tokens';

import { enableAcceptedRange } from '../form/formChanges';
import { NumberFieldRow } from './FormFields';
import { MeasurementTimeRow } from './MeasurementTime';
import type { EditorProps } from './useBindingEditor';

interface OptionsSectionProps extends EditorProps {
  metric: MetricDef;
}

/** The accepted range, how a total's values are counted, and the measurement time. */
export function OptionsSection({ editor, metric }: OptionsSectionProps): ReactElement {
  const localizer = useLocalizer();
  const { translate, formatUnit, units } = localizer;
  const { values, setValues } = editor;
  const userWeightKg = useUserWeight();
  const kind = getBindingKind({ metricKey: metric.key, reportsAmounts: values.reportsAmounts });
  const isWeight = metric.key === 'weight';
  const messageName = isWeight ? 'sharedScale' : 'limit';
  const title = translate(`bindings.range.${messageName}`);
  const unit = formatUnit(getPreferredUnit(metric, units));

  function handleToggle(isOn: boolean): void {
    if (isOn) setValues(enableAcceptedRange(values, userWeightKg, localizer));
    else setValues({ ...values, hasAcceptedRange: false });
  }

  return (
    <ListGroup>
      <ToggleRow
        icon={isWeight ? Users : SlidersHorizontal}
        iconColor="info"
        title={title}
        subtitle={translate(`bindings.range.${messageName}Caption`)}
        isOn={values.hasAcceptedRange}
        onChange={handleToggle}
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
      {metric.aggregation === 'daily_sum' && (
        <ToggleRow
          icon={ListPlus}
          iconColor="nutrition"
          title={translate('bindings.amounts.title')}
          subtitle={translate('bindings.amounts.caption')}
          isOn={values.reportsAmounts}
          onChange={(reportsAmounts) => setValues({ ...values, reportsAmounts })}
        />
      )}
      {kind !== 'total' && <MeasurementTimeRow editor={editor} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({ bounds: { gap: SPACING.small, padding: SPACING.cardPadding } });
