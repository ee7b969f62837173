import type { LucideIcon } from 'lucide-react-native';

export interface SelectionOption<Value extends string> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

/** The props of a control that selects exactly one of `options`. */
export interface SelectionProps<Value extends string> {
  /** The group's accessible name. */
  label: string;
  options: readonly SelectionOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
