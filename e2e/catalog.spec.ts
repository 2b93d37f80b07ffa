import {
  button,
  checkScreen,
  checkSheet,
  expect,
  field,
  heading,
  openApp,
  tab,
  test,
  text,
} from './support';

const PARKING = {
  id: 'parking',
  name: 'Resident parking permit',
  description: 'Park in the marked bays of your own zone for a year, with no time limit.',
  category: 'Streets',
  department: 'Transportation',
  mode: 'online',
  durationDays: 5,
  guestAllowed: true,
  keywords: ['windscreen sticker'],
  fee: { amount: 35, currency: 'USD' },
};
const MARRIAGE = {
  id: 'marriage/2 ñ%',
  name: 'Marriage license',
  description: 'Both of you come to the registry. See https://example.org/marriage.',
  category: 'Records',
  mode: 'in_person',
  durationMinDays: 3,
  durationDays: 10,
  businessDays: true,
  needsAppointment: true,
  guestAllowed: true,
  eligibility: 'Two unmarried adults.',
  fee: { amount: 62.5, currency: 'USD', text: 'Half price on Mondays.' },
  requiredDocs: [
    { key: 'id', label: 'Photo ID', hint: 'Both sides' },
    {
      key: 'birth',
      label: 'Proof of birth',
      mimeTypes: ['application/pdf'],
      maxMB: 5,
      issuedBy: 'birth',
    },
    { key: 'decree', label: 'Divorce decree', required: false },
  ],
  steps: ['Send the request.', 'Come with two witnesses.'],
  outcome: 'A license valid for 90 days.',
  offices: [
    {
      name: 'Registry',
      address: '1 Example Plaza',
      hours: 'Weekdays, 9 to 4',
      phone: '+1 202 555 0101',
    },
  ],
  legalBasis: 'Family Code, section 4',
  updatedOn: '2026-03-01',
  relatedIds: ['birth', 'gone'],
};
const BIRTH = {
  id: 'birth',
  name: 'Birth certificate',
  category: 'Records',
  mode: 'both',
  durationDays: 0,
  fee: { amount: 0 },
};
const STATEMENT = {
  id: 'statement',
  name: 'Sworn statement',
  category: 'Records',
  mode: 'online',
  guestAllowed: true,
  needsSignature: true,
};
const ADVICE = {
  id: 'advice',
  name: 'Planning advice',
  mode: 'online',
  guestAllowed: true,
  needsChat: true,
};
const PROCEDURES = [PARKING, MARRIAGE, BIRTH, STATEMENT, ADVICE];

const rows = (page) => page.getByTestId('procedure');
const row = (page, name) => rows(page).filter({ hasText: name });
const radio = (page, name) => page.getByRole('radio', { name, exact: true });
const checkbox = (page, name) => page.getByRole('checkbox', { name });
const shelf = (page, name) => page.getByRole('region', { name, exact: true });
const expectRows = (page, ...procedures) =>
  expect(rows(page)).toHaveText(procedures.map(({ name }) => new RegExp(`^\\W?${name}`)));

async function filterBy(page, name) {
  await button(page, /^Filters/).click();
  await checkbox(page, name).click();
  await button(page, /^Show \d+ proc/).click();
}

test('browse, filter and search the catalog, with nothing typed leaving the phone', async ({
  page,
  server,
}) => {
  await openApp(page, { agency: await server.agency({ procedures: PROCEDURES }) });
  await expectRows(page, ...PROCEDURES);
  await expect(row(page, PARKING.name)).toHaveText(/5 days · \$35.*Online.*Open to guests/);
  await expect(row(page, BIRTH.name)).toHaveText(/Same day · Free.*Online or in person/);
  await expect(row(page, STATEMENT.name)).not.toHaveText(/guests|Free|0 days/);
  await checkScreen(page, 'catalog');

  await radio(page, 'In person').click();
  await expectRows(page, MARRIAGE, BIRTH);
  await radio(page, 'Online').click();
  await radio(page, 'Records (2)').click();
  await expectRows(page, BIRTH, STATEMENT);
  await filterBy(page, 'Free');
  await expectRows(page, BIRTH);
  await filterBy(page, 'No account needed');
  await expect(heading(page, 'No procedure fits these filters')).toBeVisible();

  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  const search = field(page, 'Search procedures');
  await search.fill('parkng permits');
  await expect(heading(page, 'Your filters hide 1 match')).toBeVisible();
  await checkScreen(page, 'catalog-hidden');
  await button(page, 'Clear filters').click();
  await expect(row(page, PARKING.name).getByTestId('match').first()).toHaveText('parking permit');

  await search.fill('sticker');
  await expect(row(page, PARKING.name)).toContainText('Also known as: windscreen sticker');
  await search.fill('fishing permit');
  await expect(text(page, 'Nothing matches all of “fishing permit”')).toBeVisible();
  await expect(heading(page, 'Closest matches')).toBeVisible();
  await checkScreen(page, 'catalog-partial');
  await search.fill('zebra');
  await expect(heading(page, 'Nothing matches “zebra”')).toBeVisible();
  await checkScreen(page, 'catalog-no-match');
  expect(requests.filter((url) => url.includes('/api/'))).toEqual([]);

  await search.fill('we want a wedding');
  await filterBy(page, 'No account needed');
  await row(page, MARRIAGE.name).click();
  await button(page, 'Back').click();
  await expect(search).toHaveValue('we want a wedding');
  await expect(button(page, 'Filters (1)')).toBeVisible();
  await expectRows(page, MARRIAGE);
});

test('acceptance 2: the detail lists 3 documents, the duration and the mode', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: PROCEDURES });
  await openApp(page, { agency, citizen: await server.citizen(agency) });
  await row(page, MARRIAGE.name).click();

  await expect(page.getByRole('checkbox')).toHaveText([
    /Photo ID.*Both sides\sPDF, JPG, PNG · up to 10 MB/,
    /Proof of birth.*PDF · up to 5 MB/,
    /Divorce decree.*Optional/,
  ]);
  for (const words of [
    '3 to 10 business days',
    /^In person$/,
    '$62.50',
    'Half price on Mondays.',
    'Two unmarried adults.',
    'Come with two witnesses.',
    'A license valid for 90 days.',
    'Weekdays, 9 to 4',
    'Family Code, section 4',
    'Last updated Mar 1, 2026',
    'follow its status. Book your appointment.',
    'Go at your appointment time',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await expect(page.getByTestId('needs-appointment')).toBeVisible();
  await expect(page.getByTestId('needs-signature')).toBeHidden();
  await expect(page.getByRole('link', { name: 'Call +1 202 555 0101' })).toBeVisible();
  await expect(
    page.getByRole('link', { name: 'https://example.org/marriage', exact: true }),
  ).toBeVisible();

  await checkbox(page, 'Photo ID').click();
  await button(page, 'Save for later').click();
  await page.reload();
  await expect(checkbox(page, 'Photo ID')).toBeChecked();
  await expect(text(page, '1 of 2 ready')).toBeVisible();
  await checkScreen(page, 'procedure');
  await text(page, 'Last updated').scrollIntoViewIfNeeded();
  await expect(button(page, 'Start')).toBeInViewport();

  await page.getByRole('link', { name: 'Get it here: Birth certificate' }).click();
  await expect(page.getByRole('heading')).toHaveText([
    BIRTH.name,
    'Before you start',
    'Where it is done',
  ]);

  await page.goto('/catalog');
  await button(page, 'Saved and recent').click();
  await checkSheet(page, 'catalog-kept');
  await expect(shelf(page, 'Saved')).toContainText(MARRIAGE.name);
  await expect(shelf(page, 'Recently viewed')).toContainText(BIRTH.name);
  await button(page, 'Clear history').click();
  await expect(shelf(page, 'Recently viewed')).toBeHidden();

  await agency.publish([PARKING, BIRTH, STATEMENT, ADVICE]);
  await shelf(page, 'Saved').getByRole('button').click();
  await expect(heading(page, 'This procedure is no longer offered')).toBeVisible();
  await expect(heading(page, MARRIAGE.name)).toBeVisible();
  await expect(button(page, 'Start')).toBeHidden();
  await checkScreen(page, 'procedure-withdrawn');
  await button(page, 'Remove from saved').click();
  await button(page, 'Browse the catalog').click();
  await expectRows(page, PARKING, BIRTH, STATEMENT, ADVICE);
  await button(page, 'Saved and recent').click();
  await expect(shelf(page, 'Saved')).toBeHidden();
});

test('acceptance 4: a guest reads "Sign in required" where a signature is needed', async ({
  page,
  server,
}) => {
  const agency = await server.agency({ procedures: PROCEDURES });
  const { email, password } = await server.citizen(agency);
  await openApp(page, { agency, path: '/procedure/advice' });
  await expect(button(page, 'Sign in required')).toBeVisible();

  await button(page, 'Back').click();
  for (const name of ['My cases', 'Profile']) {
    await tab(page, name).click();
    await expect(button(page, 'Sign in')).toBeVisible();
    await checkScreen(page, `guest-${name.replace('My ', '').toLowerCase()}`);
  }
  await tab(page, 'Catalog').click();
  await row(page, STATEMENT.name).click();
  await expect(button(page, 'Start')).toBeHidden();
  await button(page, 'This procedure needs an account.').click();
  await expect(text(page, 'only an account can sign')).toBeVisible();
  await checkSheet(page, 'sign-in-required');
  await button(page, 'Keep browsing as a guest').click();

  await button(page, 'Sign in required').click();
  await page.getByRole('textbox', { name: /mail/i }).fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await expect(heading(page, STATEMENT.name)).toBeVisible();
  await expect(button(page, 'Start')).toBeVisible();
});

test('a shared link opens its agency and procedure on a fresh install', async ({
  page,
  context,
  server,
}) => {
  const other = await server.agency({ name: 'Hill Council', procedures: [] });
  const agency = await server.agency({
    name: 'Harbour Council',
    procedures: [
      {
        ...MARRIAGE,
        id: 'M55/5 100%',
        fields: [{ key: 'partner', label: 'Partner', type: 'text' }],
      },
    ],
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, { agency });
  await row(page, MARRIAGE.name).click();
  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  await page.evaluate(() => localStorage.clear());
  await page.goto(link);
  await expect(heading(page, MARRIAGE.name)).toBeVisible();
  await expect(text(page, 'Harbour Council')).toBeVisible();

  await button(page, 'Start').click();
  await button(page, 'Continue as guest').click();
  await field(page, 'Partner').fill('Sam');
  await page.goto('/catalog');
  await expect(shelf(page, 'Needs you')).toContainText(MARRIAGE.name);

  await openApp(page, { agency: other });
  await expect(heading(page, 'This agency has no procedures published')).toBeVisible();
  await checkScreen(page, 'catalog-empty');
  await page.goto(link);
  await expect(text(page, 'Harbour Council')).toBeVisible();
  await expect(button(page, 'Continue draft')).toBeVisible();

  await page.goto('/procedure/birth?agency=nowhere');
  await expect(heading(page, 'The agency in this link is not listed')).toBeVisible();
  await checkScreen(page, 'unknown-agency');
});
