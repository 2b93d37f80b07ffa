import { nextPick } from '../device';

export const getDocumentAsync = () => nextPick();
