import { readFile } from 'node:fs/promises';
import { demoAgencies } from '../server/demo/agencies';
import { PERMIT, SMALL_PDF } from '../server/testing';
import { button, checkScreen, expect, field, heading, openApp, tab, test, text } from './support';

const [city, motor] = demoAgencies;
const BIRTH = 'Certified copy of a birth certificate';

const rows = (page) => page.getByTestId('procedure');
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const answer = (page, question, name) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true });

test('the detail tells a guest, offline, what applies to them, and Start carries it', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { agency: await server.agency({ procedures: city.procedures }) });
  await rows(page).filter({ hasText: BIRTH }).click();
  await expect(text(page, '$18 to $30')).toBeVisible();
  await expect(checkbox(page, 'Death certificate')).toContainText(
    'Needed if you answer “Yes” to “Has the person died?”',
  );
  await checkbox(page, 'Photo ID').click();
  await expect(text(page, '1 of 1 ready · More may apply')).toBeVisible();
  await checkScreen(page, 'procedure-branching');

  await context.setOffline(true);
  await button(page, /^Check what applies to me/).click();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await answer(page, 'Whose', 'Someone else’s').click();
  await expect(button(page, 'Open Request public records')).toBeVisible();
  await checkScreen(page, 'check-stopped');
  await button(page, 'See what applies').click();
  await expect(heading(page, 'This procedure is not for you')).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();

  await button(page, 'Change my answers').click();
  await answer(page, 'Whose', 'Another relative’s').click();
  await answer(page, 'Has the person died?', 'Yes').click();
  await answer(page, 'Was the birth', 'Yes').click();
  await button(page, 'See what applies').click();
  await expect(heading(page, 'You can apply')).toBeHidden();
  await answer(page, 'How soon', 'Next day').click();
  // Start takes its place, and must not get the second tap.
  await button(page, 'See what applies').dblclick();
  await expect(page.getByRole('checkbox')).toHaveText([/Photo ID/, /kinship/, /Death cert/]);
  await expect(text(page, '1 of 3 ready')).toBeVisible();
  await checkScreen(page, 'check-result');
  await button(page, 'Share my list').click();
  await expect(text(page, 'Your list was copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    '☐ Proof of kinship\n☐ Death certificate\n\nYour fee: $30',
  );

  await button(page, 'Back').click();
  await expect(text(page, 'Your fee')).toBeVisible();
  await button(page, 'Start').click();
  await field(page, 'Full name').fill('Ana Ruiz');
  await field(page, 'ID number').fill('1234567');
  await button(page, 'Next').click();
  await expect(answer(page, 'Has the person died?', 'Yes')).toBeChecked();
});

test('the next guest does not start with the answers of one who has filed', async ({
  page,
  server,
}) => {
  const fields = [{ key: 'ill', label: 'Are you ill?', type: 'choice', options: ['Yes', 'No'] }];
  const fees = [{ when: { field: 'ill', is: 'Yes' }, fee: { amount: 0 } }];
  const aid = { id: 'aid', name: 'Aid', mode: 'online', guestAllowed: true, fields, fees };
  const agency = await server.agency({ procedures: [aid] });
  await openApp(page, { agency, path: '/procedure/check/aid' });
  await answer(page, 'Are you ill?', 'Yes').click();
  for (const name of ['See what applies', 'Start', 'Next', 'Submit', 'Done'])
    await button(page, name).click();
  await page.goto('/procedure/aid');
  await expect(button(page, /^Check what applies to me/)).toBeVisible();
});

test('entries that only inform, have dates, blank forms or marked-up text', async ({
  page,
  server,
}) => {
  const agency = await server.agency();
  const { fileKey } = await agency.upload();
  await agency.publish([
    {
      id: 'card',
      name: 'Library card',
      mode: 'in_person',
      start: 'none',
      durationDays: 360,
      durationText: '12 months',
      description:
        '## Loans\n1. Take **ten** books\n2. Read [the rules](https://example.org/r)\n\n![logo](https://example.org/a.png)<b>Free</b>',
      requirements: [
        'Copy of your ID:',
        'For residents:',
        'A bill',
        'For businesses:',
        'A deed',
        'A stamp',
      ],
      blankForms: [{ label: 'Form L-1', fileKey }],
    },
    { id: 'late', name: 'Last year’s grant', mode: 'online', closesOn: '2020-03-31' },
    { ...PERMIT, signers: [{ key: 'owner', label: 'The owner' }] },
    { id: 'site', name: 'Pay a bill', mode: 'online', start: 'link', url: 'https://example.org' },
  ]);
  await openApp(page, { agency });
  await expect(rows(page)).toHaveText([
    /12 months.*Information only/,
    /Closed/,
    /Street permit/,
    /On the agency’s site/,
  ]);
  await rows(page).first().click();
  await expect(heading(page, 'Loans')).toBeVisible();
  await expect(page.getByRole('listitem')).toHaveText(['1.Take ten books', '2.Read the rules']);
  await expect(page.getByRole('link', { name: 'the rules' })).toBeVisible();
  await expect(text(page, /logo|<b>|\*\*/)).toBeHidden();
  await expect(button(page, /Start|Sign in/)).toBeHidden();

  await checkbox(page, 'Copy of your ID:').click();
  await expect(text(page, '1 of 1 ready · More may apply')).toBeVisible();
  await checkbox(page, 'For residents:').click();
  await expect(text(page, '1 of 2 ready')).toBeVisible();
  await checkbox(page, 'A bill').click();
  await expect(text(page, 'You have everything')).toBeVisible();
  await checkScreen(page, 'procedure-informs');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Form L-1').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Form L-1.pdf');
  expect(await readFile(await download.path())).toEqual(SMALL_PDF);

  await button(page, 'Back').click();
  await rows(page).nth(1).click();
  await expect(text(page, 'Applications closed on Mar 31, 2020.')).toBeVisible();
  await expect(button(page, /Start|Sign in/)).toBeHidden();
  await button(page, 'Back').click();
  await rows(page).nth(2).click();
  await expect(text(page, 'Also signs: The owner')).toBeVisible();
  await button(page, 'Back').click();
  await rows(page).nth(3).click();
  await expect(page.getByRole('link', { name: 'Continue on the agency’s site' })).toBeVisible();
});

test.describe('in Spanish', () => {
  test.use({ locale: 'es-GT' });

  test('the first screen says what waits, and search crosses languages and agencies', async ({
    page,
    server,
  }) => {
    await server.agency({ name: 'Motor Office', procedures: motor.procedures });
    const procedures = [...city.procedures, { ...PERMIT, needsAppointment: true }];
    const agency = await server.agency({ procedures });
    const citizen = await server.citizen(agency);
    const [asked, toSign] = [await citizen.fileCase(), await citizen.fileCase()];
    await agency.move(asked.id, 'action_required', { note: 'A photo, please' });
    await agency.move(toSign.id, 'action_required', {
      signFileKey: (await agency.upload()).fileKey,
    });
    const startsAt = new Date(Date.now() + 3 * 86_400_000).toISOString();
    const slot = { procedureId: PERMIT.id, startsAt, office: 'Town hall', capacity: 1 };
    const { items } = await agency.post('/office/slots', { items: [slot] });
    await citizen.post('/appointments', { caseId: asked.id, slotId: items[0].id });
    await openApp(page, { agency, citizen });
    await expect(page.getByRole('region', { name: 'Pendiente' }).getByRole('button')).toHaveText([
      /Firme/,
      /Responda/,
      /Cita el .*Town hall/,
    ]);
    await expect(rows(page).first()).toContainText('Permiso de estacionamiento');

    // The banner of the last notification does not come back.
    await text(page, /^Caso .*: Requiere acción$/).waitFor();
    await page.reload();
    const clearOfTabs = async (row) => {
      const { y, height } = await rows(page).nth(row).boundingBox();
      return y + height <= (await tab(page, 'Catálogo').boundingBox()).y;
    };
    await page.setViewportSize({ width: 320, height: 568 });
    await expect.poll(() => clearOfTabs(0)).toBe(true);
    await page.setViewportSize({ width: 390, height: 844 });
    await expect.poll(() => clearOfTabs(2)).toBe(true);
    await checkScreen(page, 'catalog-errands');

    await tab(page, 'Mis casos').click();
    await agency.publish(procedures.slice(1));
    await tab(page, 'Catálogo').click();
    await expect(rows(page).first()).toContainText('Reportar un bache');

    await field(page, 'Buscar trámites').fill('partida de nacimiento');
    await expect(rows(page).first()).toContainText('acta de nacimiento');
    await field(page, 'Buscar trámites').fill('renovar mi licencia de conducir');
    await button(page, 'Buscar en otros organismos').click();
    const found = page
      .getByRole('region', { name: 'En otros organismos' })
      .getByTestId('procedure');
    await expect(found.first()).toContainText('Renew a driver’s license');
    await checkScreen(page, 'catalog-elsewhere');
    await found.first().click();
    await expect(heading(page, 'Renew a driver’s license')).toBeVisible();

    await button(page, 'Atrás').click();
    await button(page, /^Motor Office/).click();
    await expect(heading(page, 'Elija su organismo')).toBeVisible();
  });
});
