import type {IconComponent} from 'components/types';

export interface Tab<Value extends string = string> {
  value: Value;
  label: string;
  icon: IconComponent;
  /** A second line in the sidebar. */
  hint?: string;
  /** Shown when it is above 0. */
  badgeCount?: number;
}

export interface TabListProps<Value extends string> {
  /** The accessible name of the tab list. */
  label: string;
  tabs: readonly Tab<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}
