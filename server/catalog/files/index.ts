export { COLUMN_NAMES, type ColumnName } from './column-names';
export { CatalogFileError, quote, type Problem } from './problem';
export {
  isError,
  readCatalog,
  readCatalogFile,
  type CatalogFile,
  type ReadOptions,
} from './read-catalog';
export { FORMATS, writeCatalog, type CatalogContent, type Format } from './write-catalog';
