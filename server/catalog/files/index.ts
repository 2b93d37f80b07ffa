export { COLUMN_NAMES, type ColumnName } from './column-names';
export { CatalogFileError, quote, type Problem } from './problem';
export {
  isError,
  readCatalogBytes,
  readCatalogFile,
  type CatalogFile,
  type ReadOptions,
} from './read-file';
export { FORMATS, writeCatalog, type CatalogContent, type Format } from './write-catalog';
export { besideCatalog } from './local-files';
export { filesOf, LOCAL_FILE, localPath, withFileKeys } from '../procedure-files';
export { templateCatalog } from './template';
export { columnNamed } from './headers';
