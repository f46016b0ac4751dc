import type {LucideIcon} from 'lucide-react-native';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

export type OptionValue = string | number | null;

/** One choice of a Select, ChipGroup, RadioGroup or SegmentedControl. */
export interface Option<Value extends OptionValue = string> {
  value: Value;
  label: string;
  /** A second line, shown by Select and RadioGroup. */
  hint?: string;
  icon?: IconComponent;
  isDisabled?: boolean;
}
