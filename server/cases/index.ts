import type { Domain } from '../platform';
import { detachPerson, eraseCaseRecord } from './erase-cases';
import { routes } from './routes';
import { migrations } from './tables';

export { attachFiles, caseHold, detachFiles, listAttachments } from './attachments';
export { changeStatus } from './change-status';
export { fileCase } from './file-case';
export { agencyCase, findCase, lockCase, ownCase } from './find-case';
export { caseDetail, presentCase, type OfficeCase } from './present-case';
export type { CaseRow } from './tables';
export { listEvents, recordCitizenAct, requestOf } from './timeline';

export const cases: Domain = {
  name: 'cases',
  migrations,
  routes,
  eraseCase: eraseCaseRecord,
  erasePerson: detachPerson,
};
