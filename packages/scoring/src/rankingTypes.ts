import type {Thousandths} from './decimal';
import type {TieBreak} from './ties';

/** In table order. Only `ranked` rows have a rank, and only `ranked` and `guest` rows have a total. */
export const ROW_STATUSES = [
  'ranked',
  'guest',
  'incomplete',
  'didNotFinish',
  'didNotStart',
] as const;
export type RowStatus = (typeof ROW_STATUSES)[number];

export interface TeamApparatusResult {
  apparatusId: string;
  total: Thousandths;
  /** The members with a total on this apparatus, best first. */
  members: {gymnastId: string; total: Thousandths; isCounted: boolean}[];
}

/** Optional members are absent where they do not apply, which keeps events small. */
export interface RankingRow {
  /** A gymnast id, or a team id in a team ranking. */
  id: string;
  status: RowStatus;
  rank: number | null;
  total: Thousandths | null;
  dScore: Thousandths | null;
  eScore: Thousandths | null;
  nsPenalty: Thousandths | null;
  isUnderReview?: boolean;
  isTiedWithPrevious?: boolean;
  /** The comparison that separates this row from a neighbour with the same total. */
  tieBreak?: TieBreak;
  /** All-around only: how many apparatus the total counts. */
  apparatusCount?: number;
  /** Only on an apparatus with two attempts. */
  attemptTotals?: (Thousandths | null)[];
  /** Team rankings only. */
  teamResults?: TeamApparatusResult[];
}

export interface RankingTable {
  /** Null for the all-around and for a team ranking. */
  apparatusId: string | null;
  rows: RankingRow[];
}
