export { AgencyNotice } from './detail/AgencyNotice';
export { FeeFact } from './detail/FeeFact';
export { Prose } from './detail/Prose';
export { ProcedureScreen } from './detail/ProcedureScreen';
export { Withdrawn } from './detail/Withdrawn';
export { CatalogScreen } from './list/CatalogScreen';
export { readFirstRows, useProcedure } from './queries';
export { CheckScreen } from './check/CheckScreen';
export { forgetCheck } from './check/saved-checks';
