import { MINUTE, type Domain } from '../platform';
import { discardUploadsOf, sweepFiles } from './discard-files';
import { routes } from './routes';
import { migrations } from './tables';

export { discardFiles } from './discard-files';
export {
  agencyFiles,
  fileForCitizen,
  fileMissing,
  findAttachable,
  findUploads,
  getFile,
  ownFiles,
  readFileBytes,
} from './find-files';
export { eraseFiles, holdFiles, releaseFiles, shareFiles, type Hold } from './holds';
export { drawLogo } from './images';
export { MULTIPART, withUpload, type Upload } from './receive-upload';
export { saveFile } from './save-file';
export { downloadName, sendFile } from './send-file';
export type { FileRow } from './tables';

export const files: Domain = {
  name: 'files',
  migrations,
  routes,
  jobs: [{ name: 'file-sweep', everyMs: 5 * MINUTE, run: sweepFiles }],
  hooks: { erasePrivateData: discardUploadsOf },
};
