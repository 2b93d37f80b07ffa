import { HOUR, type Domain } from '../platform';
import { detachPerson, eraseCaseRecord, sweepDrafts } from './erase-cases';
import { routes } from './routes';
import { migrations } from './tables';

export { attachFiles, caseHold, detachFiles, listAttachments } from './attachments';
export { changeStatus } from './change-status';
export { fileCase } from './file-case';
export { agencyCase, findCase, lockCase, ownCase } from './find-case';
export { presentCase, type OfficeCase } from './present-case';
export type { CaseRow } from './tables';
export { listEvents, recordCitizenAct, requestOf } from './timeline';

export const cases: Domain = {
  name: 'cases',
  migrations,
  routes,
  jobs: [{ name: 'draft-sweep', everyMs: HOUR, run: sweepDrafts }],
  eraseCase: eraseCaseRecord,
  erasePerson: detachPerson,
};
