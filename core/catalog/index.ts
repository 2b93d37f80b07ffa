export type * from './procedure';
// By name: the app would run `export *`, and so zod, before its first screen.
export {
  catalogSchema,
  DEFAULT_MIME_TYPES,
  docRequirementSchema,
  feeSchema,
  MODES,
  officeSchema,
  procedureSchema,
  publishedProcedureSchema,
  synonymsSchema,
} from './procedure';
export * from './rules';
