import type { TestServer } from '../../testing';

/** The code in the latest message to an address. */
export const codeSentTo = async (server: TestServer, email: string) =>
  (await server.sentMail(email)).at(-1).text.match(/^[A-Z2-9]{10}$/m)[0];

export async function resetCodeFor(server: TestServer, email: string) {
  await server.anonymous.post('/auth/reset-request', { email });
  return codeSentTo(server, email);
}
