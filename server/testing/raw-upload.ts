import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { SMALL_PDF } from './client';

/** A PDF upload that the caller sends piece by piece, with no length declared unless given. */
export function openUpload(url: string, headers: Record<string, string>) {
  const upload = request(`${url}/api/files`, {
    method: 'POST',
    agent: false,
    headers: {
      ...headers,
      connection: 'keep-alive',
      'content-type': 'multipart/form-data; boundary=edge',
    },
  });
  upload.on('error', () => {});
  upload.write('--edge\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n');
  upload.write(SMALL_PDF);
  let answered = false;
  const reply = once(upload, 'response')
    .then(async ([response]: IncomingMessage[]) => ({
      status: response.statusCode,
      body: await json(response),
    }))
    .catch(() => ({ status: 0, body: undefined }))
    .finally(() => (answered = true));

  return {
    reply,
    /** Sends filler until the server answers, and returns how many megabytes went out. */
    async sendMegabytes(count: number) {
      const filler = Buffer.alloc(2 ** 20, ' ');
      let sent = 0;
      for (; sent < count && !answered; sent++) {
        await Promise.race([new Promise((resolve) => upload.write(filler, resolve)), reply]);
      }
      return sent;
    },
    finish() {
      upload.end('\r\n--edge--\r\n');
      return reply;
    },
    cut: () => void upload.destroy(),
  };
}
