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
  uploadSchema,
  type AgencyRequest,
  type Attachment,
  type Case,
  type CaseDetail,
  type CaseInput,
  type CaseLocation,
  type CaseResponse,
  type StatusChange,
  type StatusEvent,
  type StoredFile,
  type Tracking,
  type Upload,
} from './case';
export { correctable, documentsAdded, labelOfPart, listChanges, partWith } from './corrections';
export {
  acceptsType,
  longestSide,
  PDF_FLAWS,
  PICTURE_TYPES,
  type PdfFlaw,
  type PictureType,
} from './documents';
export { expectedOn } from './expected-on';
export { missingDocuments, otherDocuments, responseSlots, whatIsAwaited } from './request';
export {
  CASE_STATUSES,
  isOpen,
  mayMove,
  nextStatuses,
  type CaseStatus,
  type Party,
} from './status';
export {
  CODE_ALPHABET,
  isTrackingCode,
  normalizeCode,
  TRACKING_CODE_LENGTH,
} from './tracking-code';
