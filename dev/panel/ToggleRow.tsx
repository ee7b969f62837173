import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { Toggle } from '@/components/core/Toggle';

interface ToggleRowProps {
  title: string;
  onChange: (isOn: boolean) => void;
}

/** A row with a toggle that starts off and holds its own state. */
export function ToggleRow({ title, onChange }: ToggleRowProps): ReactElement {
  const [isOn, setIsOn] = useState(false);

  function handleChange(isNowOn: boolean): void {
    setIsOn(isNowOn);
    onChange(isNowOn);
  }

  return (
    <ListRow title={title} control={<Toggle label={title} isOn={isOn} onChange={handleChange} />} />
  );
}
