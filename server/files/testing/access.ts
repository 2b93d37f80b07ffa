import { fileForm, type AccessTable } from '../../testing';

export const access: AccessTable = {
  'POST /files': () => ({ body: fileForm(), reveals: [] }),
  'GET /files/:fileKey': ({ fileKey }) => ({ path: `/files/${fileKey}` }),
  'POST /office/files': () => ({ body: fileForm(), reveals: [] }),
  'GET /office/files/:fileKey': ({ fileKey }) => ({ path: `/office/files/${fileKey}` }),
};
