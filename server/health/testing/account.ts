import { afterAll, beforeAll, beforeEach } from 'vitest';
import { startTestServer, type TestAgency, type TestCitizen, type TestServer } from '../../testing';

/** One server for a test file, and a new citizen for each of its tests. */
export function withAccounts() {
  const scene = {} as { server: TestServer; agency: TestAgency; ana: TestCitizen };
  beforeAll(async () => {
    scene.server = await startTestServer();
    scene.agency = await scene.server.agency();
  });
  beforeEach(async () => {
    scene.ana = await scene.server.citizen(scene.agency);
  });
  afterAll(() => scene.server.stop());
  return scene;
}
