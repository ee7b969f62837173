import type { ReactElement } from 'react';

import { ListRow } from '@/components/core/ListRow';
import { SelectionMark } from '@/components/core/SelectionMark';

interface ChoiceRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  return (
    <ListRow role="radio" accessory={<SelectionMark isSelected={props.isChecked} />} {...props} />
  );
}
