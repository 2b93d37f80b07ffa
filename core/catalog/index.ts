export { decidingPart, whatApplies, whyNotOpen, type Applies } from './applies';
export {
  catalogSchema,
  docRequirementSchema,
  feeSchema,
  MODES,
  officeSchema,
  procedureSchema,
  publishedProcedureSchema,
  STARTS,
  synonymsSchema,
  type BlankForm,
  type Catalog,
  type DocRequirement,
  type Fee,
  type Mode,
  type Office,
  type Procedure,
  type ProcedureContent,
  type ProcedureInput,
  type ProcedureNotice,
  type ProcedureSigner,
} from './procedure';
export { RULE_WORDS, ruleInWords } from './rule-words';
export {
  DEFAULT_MIME_TYPES,
  documentSlots,
  guestMayFile,
  mostFiles,
  signedWording,
  SUPPORTING_DOC_KEY,
} from './rules';
export { settledNotices, type SettledNotice } from './settled-notices';
export {
  boxNameSchema,
  TEMPLATE_VALUES,
  templateProblems,
  templateSchema,
  type Fill,
  type Template,
} from './template';
export { inLanguage, translatableTexts, translate } from './translate';
