export { nextPick as getDocumentAsync } from '../device';
