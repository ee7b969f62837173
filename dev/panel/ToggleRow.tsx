import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { Toggle } from '@/components/core/Toggle';

interface ToggleRowProps {
  title: string;
  isInitiallyOn?: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row with a toggle that holds its own state. */
export function ToggleRow({
  title,
  isInitiallyOn = false,
  onChange,
}: ToggleRowProps): ReactElement {
  const [isOn, setIsOn] = useState(isInitiallyOn);

  function handleChange(isNowOn: boolean): void {
    setIsOn(isNowOn);
    onChange(isNowOn);
  }

  return (
    <ListRow title={title} control={<Toggle label={title} isOn={isOn} onChange={handleChange} />} />
  );
}
