import { HOUR, type Domain } from '../platform';
import { detachPerson, sweepDrafts } from './erase-cases';
import { routes } from './routes';
import { migrations } from './tables';

export {
  attachFiles,
  caseHold,
  detachFiles,
  listAttachments,
  settleAttachments,
} from './attachments';
export { numberCase } from './case-number';
export { changeStatus } from './change-status';
export { eraseCase } from './erase-cases';
export { fileCase } from './file-case';
export { agencyCase, findCase, lockCase, ownCase } from './find-case';
export type { CaseFiling, StatusMove, StatusRequest } from './hooks';
export { applicantOf, applicantSchema } from './applicant';
export { applyCorrection } from './correct-answers';
export type { ListedCase } from './office-list';
export { presentCase, type OfficeCase } from './present-case';
export type { CaseRow } from './tables';
export { listEvents, recordCitizenAct, recordEvent, requestOf } from './timeline';

export const cases: Domain = {
  name: 'cases',
  migrations,
  routes,
  jobs: [{ name: 'draft-sweep', everyMs: HOUR, run: sweepDrafts }],
  hooks: { erasePerson: detachPerson },
};
