import type {StartListSheets} from '@chalkmark/contract';
import type {RowError, TableColumn} from '@chalkmark/start-list';

/** A file or pasted text that the server has read. */
export interface LoadedList {
  /** One id for every attempt, so that the list is imported at most once. */
  importId: string;
  name: string;
  sheets: StartListSheets;
}

export interface FinishedImport {
  importId: string;
  gymnastCount: number;
  invalidRowCount: number;
  errors: RowError[];
  columns: TableColumn[];
}
