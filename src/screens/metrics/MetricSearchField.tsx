import type { ReactElement } from 'react';

import { SearchField } from '@/components/core/SearchField';
import { useLocalizer } from '@/data/runtime';

interface MetricSearchFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export function MetricSearchField(props: MetricSearchFieldProps): ReactElement {
  const { translate } = useLocalizer();
  return (
    <SearchField
      label={translate('metrics.search')}
      clearLabel={translate('common.clearSearch')}
      {...props}
    />
  );
}
