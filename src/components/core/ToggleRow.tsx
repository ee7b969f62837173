import type { ReactElement } from 'react';

import { ListRow, type ListRowContentProps } from './ListRow';
import { Toggle } from './Toggle';

interface ToggleRowProps extends ListRowContentProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A list row with a switch that is named by the row's title. */
export function ToggleRow({ isOn, onChange, ...contentProps }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...contentProps}
      control={<Toggle label={contentProps.title} isOn={isOn} onChange={onChange} />}
    />
  );
}
