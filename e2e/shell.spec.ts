import { randomUUID } from 'node:crypto';
import { startTestServer } from '../server/testing';
import { button, checkScreen, expect, field, heading, openApp, tab, test, text } from './support';
import { findLayoutFaults } from './support/layout-faults';

test('two agencies on two servers see nothing of each other, and studies stay on the directory', async ({
  page,
  context,
  server,
}) => {
  const second = await startTestServer();
  try {
    const home = await server.agency();
    const away = await second.agency({ name: 'Harbour Authority' });
    const [listed] = (await second.anonymous.get('/agencies')).items;
    await server.admin.put(`/admin/agencies/${away.id}`, listed);
    const atHome = await server.citizen(home);
    const awayAccount = await second.citizen(away);
    await atHome.post('/studies', {
      id: randomUUID(),
      date: '2024-05-02',
      lab: 'North Lab',
      values: [{ name: 'Glucose', value: 93, unit: 'mg/dL' }],
    });

    const seen = { [new URL(server.url).host]: [], [new URL(second.url).host]: [] };
    const saw = (url, ...content) => seen[new URL(url).host]?.push(url, ...content);
    context.on('request', (request) =>
      saw(request.url(), ...Object.values(request.headers()), request.postData()),
    );
    page.on('websocket', (socket) =>
      socket.on('framesent', ({ payload }) => saw(socket.url(), payload)),
    );

    await openApp(page, { agency: home, citizen: atHome, path: '/profile' });
    await button(page, 'Switch agency').click();
    await page.getByRole('button', { name: 'Harbour Authority' }).click();
    await field(page, 'Email').fill(awayAccount.email);
    await field(page, 'Password').fill(awayAccount.password);
    await button(page, 'Sign in').click();
    await tab(page, 'Health').click();
    await expect(text(page, 'Glucose').first()).toBeVisible();
    await page.goto('/file/permit');
    await field(page, 'Reason').fill('Mooring my boat');
    await button(page, 'Next').click();
    await expect(heading(page, 'Documents')).toBeVisible();
    await button(page, 'Next').click();
    await button(page, 'Submit').click();
    await expect(heading(page, 'Submitted')).toBeVisible();

    const [atDirectory, atSecond] = Object.values(seen).map((parts) => parts.join('\n'));
    const [, awayToken] = atSecond.match(/Bearer (\S+)/);
    expect(atSecond).toContain('Mooring my boat');
    expect(atDirectory).toContain(atHome.token);
    for (const secret of [awayToken, awayAccount.email, 'Mooring my boat'])
      expect(atDirectory).not.toContain(secret);
    for (const secret of [atHome.token, atHome.email, '/studies', 'Glucose'])
      expect(atSecond).not.toContain(secret);
  } finally {
    await second.stop();
  }
});

test('a yellow agency stays readable through failure, offline and a link that leads nowhere', async ({
  page,
  context,
  server,
}) => {
  const agency = await server.agency({ primaryColor: '#FFFF00' });
  await page.route('**/api/cases?*', (route) =>
    route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' }),
  );
  await openApp(page, { agency, citizen: await server.citizen(agency), path: '/cases' });
  await expect(text(page, 'The server did not answer')).toBeVisible();
  await checkScreen(page, 'failed');
  await context.setOffline(true);
  await expect(heading(page, 'You are offline')).toBeVisible();
  await checkScreen(page, 'offline');
  await page.unrouteAll();
  await context.setOffline(false);
  await expect(text(page, 'You have no procedures yet')).toBeVisible();
  await checkScreen(page, 'no-cases');

  await page.goto('/no/such/page');
  await expect(heading(page, 'Page not found')).toBeVisible();
  await checkScreen(page, 'not-found');
});

test('a crash shows a screen that recovers, with the draft intact', async ({ page, server }) => {
  const agency = await server.agency({ primaryColor: '#000000' });
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: '/file/permit' });
  await field(page, 'Reason').fill('Typed before the crash');

  await page.route('**/api/tracking/lookup', (route) => route.fulfill({ json: { events: null } }));
  await page.goto('/track');
  await field(page, 'Tracking code').fill('AAAAAAAAAA');
  await button(page, 'Check status').click();
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await checkScreen(page, 'crash');
  await button(page, 'Open the app again').click();
  await expect(tab(page, 'Catalog')).toBeVisible();
  await page.goto('/file/permit');
  await expect(field(page, 'Reason')).toHaveValue('Typed before the crash');
});

test('the layout check finds clipped text and small targets, and passes what scrolls', async ({
  page,
}) => {
  await page.setContent(`<meta name="viewport" content="width=device-width">
    <div style="width:60px;overflow:hidden;white-space:nowrap;text-overflow:ellipsis">Cut at the side</div>
    <div style="width:60px;height:20px;margin-bottom:60px">Spills below its box</div>
    <div style="width:60px;overflow:auto;white-space:nowrap">Scrolls sideways</div>
    <div role="button" style="width:40px">Tiny</div>`);
  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'clipped: Cut at the side',
    'clipped: Spills below its box',
    'small target: Tiny',
  ]);
});

test('a screen opens behind its pulsing skeleton on a slow CPU', async ({
  page,
  context,
  server,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  const agency = await server.agency();
  await openApp(page, { agency, citizen: await server.citizen(agency) });
  await expect(tab(page, 'Health')).toBeVisible();
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await tab(page, 'Health').click();
  await expect(button(page, 'Add study')).toBeVisible({ timeout: 90_000 });
});
