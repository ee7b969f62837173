import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListGroup } from '@/components/core/ListGroup';
import { ListRow } from '@/components/core/ListRow';
import { TextLink } from '@/components/core/TextLink';
import { ToggleRow } from '@/components/core/ToggleRow';
import { InsetText } from '@/components/layout/Section';
import { useLocalizer } from '@/data/runtime';
import type { Translate } from '@/i18n/translation';
import type { MetricKey } from '@/metrics/catalog';
import { useTheme } from '@/theme/theme';

import { ReadingList } from '../ReadingList';
import type { EditorProps, PastReadings } from './useBindingEditor';

const MAX_LISTED_READING_COUNT = 50;

interface PastReadingsProps {
  metricKey: MetricKey;
  pastReadings: PastReadings;
}

function describeOutcomeCounts({ readings }: PastReadings, translate: Translate): string {
  const savedCount = readings.filter(({ status }) => status === 'accepted').length;
  return translate('bindings.history.counts', {
    savedCount,
    skippedCount: readings.length - savedCount,
  });
}

/** Offers a new binding the readings that the hub recorded before the one in the preview. */
export function PastReadingsSection({ editor }: EditorProps): ReactElement {
  const { translate, formatTime } = useLocalizer();
  const { colors } = useTheme();
  const { values, historyQuery, pastReadings } = editor;
  const title = translate('bindings.history.title');
  const rowProps = { icon: History, iconColor: 'hub', title } as const;
  const importsHistory = values.historyStartTime !== null;
  const firstReading = pastReadings?.readings[0];

  function renderUnavailableRow(): ReactElement {
    if (historyQuery.isError) {
      const retryLink = (
        <TextLink
          label={translate('common.tryAgain')}
          onPress={() => void historyQuery.refetch()}
        />
      );
      return (
        <ListRow
          {...rowProps}
          subtitle={translate('bindings.history.failed')}
          control={retryLink}
        />
      );
    }
    return pastReadings ? (
      <ListRow {...rowProps} iconColor="neutral" subtitle={translate('bindings.history.none')} />
    ) : (
      <ListRow
        {...rowProps}
        subtitle={translate('bindings.history.loading')}
        accessory={<ActivityIndicator aria-hidden color={colors.textTertiary} />}
      />
    );
  }

  if (!firstReading) return <ListGroup>{renderUnavailableRow()}</ListGroup>;
  const subtitle = translate(
    pastReadings.isComplete ? 'bindings.history.summary' : 'bindings.history.partialSummary',
    {
      count: pastReadings.readings.length,
      date: formatTime(firstReading.endTime, 'shortDate'),
    },
  );
  return (
    <ListGroup>
      <ToggleRow
        {...rowProps}
        subtitle={subtitle}
        isOn={importsHistory}
        onChange={(isOn) =>
          editor.setValues({
            ...values,
            historyStartTime: isOn ? pastReadings.historyStartTime : null,
          })
        }
      />
      {importsHistory && (
        <ListRow
          hasChevron
          icon={ListChecks}
          title={translate('bindings.history.review')}
          subtitle={describeOutcomeCounts(pastReadings, translate)}
          onPress={() => editor.showPage('pastReadings')}
        />
      )}
    </ListGroup>
  );
}

/** Lists what an import would save and skip, newest first. */
export function PastReadingsPage({ metricKey, pastReadings }: PastReadingsProps): ReactElement {
  const { translate } = useLocalizer();
  const listedReadings = pastReadings.readings.slice(-MAX_LISTED_READING_COUNT).reverse();
  const unlistedCount = pastReadings.readings.length - listedReadings.length;
  return (
    <>
      <InsetText>{describeOutcomeCounts(pastReadings, translate)}</InsetText>
      <ReadingList metricKey={metricKey} readings={listedReadings} />
      {unlistedCount > 0 && (
        <InsetText variant="caption">
          {translate('bindings.history.unlisted', { count: unlistedCount })}
        </InsetText>
      )}
    </>
  );
}
