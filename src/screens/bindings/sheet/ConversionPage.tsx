import type { ReactElement } from 'react';

import { detectConversion, listFallbackUnits } from '@/bindings/sourceUnits';
import { ListGroup } from '@/components/core/ListGroup';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import { getMetric } from '@/metrics/catalog';

import { describeConversion } from '../form/conversionText';
import { selectCustomConversion } from '../form/formChanges';
import { ChoiceRow } from './ChoiceRow';
import { NumberFieldRow } from './FormFields';
import { PreviewCard } from './PreviewCard';
import type { EditorProps } from './useBindingEditor';

/** Offers the detected conversion, or units when none is detected, and a custom conversion. */
export function ConversionPage({ editor }: EditorProps): ReactElement | null {
  const localizer = useLocalizer();
  const { translate, formatUnit } = localizer;
  const { values, setValues } = editor;
  const { metricKey, isCustomConversion } = values;
  if (!metricKey) return null;

  const metric = getMetric(metricKey);
  const isDetected = detectConversion(values.sourceUnit, metric) !== null;
  const standardValues = { ...values, isCustomConversion: false };
  const customValues = selectCustomConversion(values, localizer);

  return (
    <>
      {!isDetected && <InsetText>{translate('bindings.conversion.unitQuestion')}</InsetText>}
      <ListGroup role="radiogroup" aria-label={translate('bindings.conversion.title')}>
        {isDetected ? (
          <ChoiceRow
            {...describeConversion(standardValues, metric, localizer)}
            isChecked={!isCustomConversion}
            onPress={() => setValues(standardValues)}
          />
        ) : (
          listFallbackUnits(metric).map((unit) => (
            <ChoiceRow
              key={unit}
              title={unit === metric.unit ? formatUnit(unit) : unit}
              isChecked={!isCustomConversion && unit === values.assumedUnit}
              onPress={() => setValues({ ...standardValues, assumedUnit: unit })}
            />
          ))
        )}
        <ChoiceRow
          {...describeConversion(customValues, metric, localizer)}
          isChecked={isCustomConversion}
          onPress={() => setValues(customValues)}
        />
      </ListGroup>
      {isCustomConversion && (
        <>
          <NumberFieldRow
            isSigned
            control={editor.control}
            fields={[
              { name: 'factor', label: translate('bindings.conversion.factor') },
              { name: 'offset', label: translate('bindings.conversion.offset') },
            ]}
          />
          <InsetText variant="caption">
            {translate('bindings.conversion.formula', { unit: formatUnit(metric.unit) })}
          </InsetText>
        </>
      )}
      <PreviewCard editor={editor} />
    </>
  );
}
