export {getColumnLetter} from './cellText';
export {classifyRows} from './classifyRows';
export {guessImportOptions} from './guessImportOptions';
export {
  findHeaderRowNumber,
  findKnownHeader,
  HEADER_SEARCH_ROW_COUNT,
} from './header';
export {
  hasNameColumn,
  listColumns,
  listPersonalColumns,
  type TableColumn,
} from './listColumns';
export {listPreviewRows, type PreviewRow} from './listPreviewRows';
export {mapColumn} from './mapColumn';
export {parseStartList} from './parseStartList';
export {planImport, type ImportPlan} from './planImport';
export type {NamedRecord} from './RecordRegistry';
export {SquadAllocator} from './SquadAllocator';
export {createStartNumberAllocator} from './startNumbers';
export * from './types';
