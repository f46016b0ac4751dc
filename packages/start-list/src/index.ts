export {getColumnLetter} from './cellText';
export {classifyRows} from './classifyRows';
export {guessImportOptions} from './guessImportOptions';
export {
  findHeaderRowNumber,
  findKnownHeader,
  HEADER_SEARCH_ROW_COUNT,
} from './header';
export {hasNameColumn, listColumns, type TableColumn} from './listColumns';
export {parseStartList} from './parseStartList';
export * from './types';
export {planImport, type ImportPlan} from './planImport';
export {createStartNumberAllocator} from './startNumbers';
export {SquadAllocator} from './SquadAllocator';
export type {NamedRecord} from './RecordRegistry';
