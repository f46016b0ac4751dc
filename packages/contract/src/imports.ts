import type {RouteTable} from './route';

const BYTES_PER_MB = 1024 * 1024;

export const MAX_FILE_BYTES = 5 * BYTES_PER_MB;
export const MAX_UNPACKED_BYTES = 20 * BYTES_PER_MB;

/** The last row and the last column that may hold a value. */
export const MAX_TABLE_ROW_COUNT = 10_000;
export const MAX_TABLE_COLUMN_COUNT = 200;

/** Longer cells are cut. No field accepts this length, so none is imported cut. */
export const MAX_CELL_LENGTH = 500;

export const importErrors = {} as const;

export const importRoutes = {} as const satisfies RouteTable;
