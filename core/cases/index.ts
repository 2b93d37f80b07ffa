export type * from './case';
// By name: the app would run `export *`, and so zod, before its first screen.
export {
  agencyRequestSchema,
  attachmentSchema,
  caseDetailSchema,
  caseInputSchema,
  caseResponseSchema,
  caseSchema,
  locationSchema,
  statusChangeSchema,
  statusEventSchema,
  storedFileSchema,
  trackingSchema,
} from './case';
export * from './status';
export * from './tracking-code';
export * from './documents';
