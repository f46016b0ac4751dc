import type {ReactNode} from 'react';
import type {ViewStyle} from 'react-native';
import type {TextTone, TextVariant} from 'components/Text';

export interface Column<Item> {
  key: string;
  title: string;
  /** An abbreviation to show in place of `title`, which remains the accessible name. */
  shortTitle?: string;
  /** The width including 12 of padding; the minimum width if `flex` is set. It scales with the system font size. */
  width: number;
  /** The column's share of the remaining width. */
  flex?: number;
  /** Use `right` for numbers. */
  align?: 'left' | 'center' | 'right';
  /** A string or number is drawn with `variant` and `tone`. */
  renderCell: (item: Item, index: number) => ReactNode;
  variant?: TextVariant;
  tone?: TextTone;
}

const FLEX_ALIGNMENTS = {
  left: 'stretch',
  center: 'center',
  right: 'flex-end',
} as const;

export function getCellLayout<Item>(
  {width, flex = 0, align = 'left'}: Column<Item>,
  fontScale: number,
): ViewStyle {
  return {
    width: width * fontScale,
    flexGrow: flex,
    alignItems: FLEX_ALIGNMENTS[align],
  };
}
