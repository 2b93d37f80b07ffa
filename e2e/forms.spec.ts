import {
  button,
  checkScreen,
  expect,
  field,
  heading,
  openApp,
  pickFiles,
  test,
  text,
} from './support';
import { pdf } from './support/town';

const next = (page) => button(page, 'Next').click();
const option = (scope, name) =>
  scope
    .getByRole('radio', { name, exact: true })
    .or(scope.getByRole('checkbox', { name, exact: true }));
const entry = (page, name) => page.getByRole('group', { name, exact: true });

const family = { field: 'who', is: 'My family' };
const inSection = (section, fields) => fields.map((each) => ({ required: true, section, ...each }));
const GRANT = {
  id: 'grant',
  name: 'School grant',
  mode: 'online',
  guestAllowed: true,
  needsAppointment: true,
  durationDays: 10,
  fee: { amount: 5, currency: 'USD' },
  fees: [{ when: family, fee: { amount: 12.5, currency: 'USD' } }],
  nextSteps: 'Pay at any **post office**.',
  fields: [
    ...inSection('About you', [
      { key: 'name', label: 'Name', type: 'text', prefill: 'fullName' },
      {
        key: 'who',
        label: 'Who is it for?',
        type: 'choice',
        options: ['Me', 'My family', 'A school'],
      },
      {
        key: 'income',
        label: 'Income',
        type: 'number',
        format: 'money',
        when: family,
        hint: 'Before **tax**. See [the guide](https://town.example/income).',
      },
    ]),
    ...inSection('Your children', [
      { key: 'child', label: 'First name', type: 'text', group: 'children' },
      { key: 'born', label: 'Born', type: 'date', latest: 'today', group: 'children' },
      {
        key: 'needs',
        label: 'Needs',
        type: 'choice',
        multiple: true,
        options: ['Books', 'Bus', 'Meals'],
        group: 'children',
      },
      {
        key: 'stop',
        label: 'Bus stop',
        type: 'text',
        group: 'children',
        when: { field: 'needs', is: 'Bus' },
      },
    ]),
    ...inSection('Last', [
      { key: 'true', label: 'Truth', type: 'choice', options: ['All this is true'] },
    ]),
  ],
  groups: [{ key: 'children', label: 'Child', min: 1, max: 3, when: family }],
  requiredDocs: [{ key: 'book', label: 'Family book', when: family }],
  notices: [
    {
      text: 'Schools apply for funding instead.',
      stops: true,
      useInstead: 'funding',
      when: { field: 'who', is: 'A school' },
    },
    { text: 'Count **all** earners.', when: family },
  ],
  translations: {
    es: {
      'My family': 'Mi familia',
      Child: 'Hijo',
      Born: 'Nacimiento',
      'Your children': 'Sus hijos',
    },
  },
};
const FUNDING = { id: 'funding', name: 'School funding', mode: 'online' };

async function switchLanguage(page, language) {
  await page.evaluate((language) => {
    localStorage['data/v1/settings/'] = JSON.stringify({ language });
  }, language);
  await page.reload();
}

test('a form asks what the answers call for, and files only that', async ({ page, server }) => {
  const agency = await server.agency({ locale: 'en-US', procedures: [GRANT, FUNDING] });
  const citizen = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: '/file/grant' });
  await expect(field(page, 'Name')).toHaveValue(citizen.user.fullName);

  await option(page, 'A school').click();
  await expect(page.getByRole('alert')).toContainText('Schools apply for funding instead.');
  await expect(button(page, 'Open School funding')).toBeVisible();
  await expect(button(page, 'Next')).toBeDisabled();
  await checkScreen(page, 'wizard-stopped');

  await option(page, 'My family').click();
  await expect(text(page, 'earners')).toBeVisible();
  await expect(field(page, 'Income')).toHaveAccessibleDescription('Before tax. See the guide.');
  await expect(page.getByRole('link', { name: 'the guide' })).toBeVisible();
  await field(page, 'Income').fill('$1,200.50');
  await next(page);

  const [first, second, third] = [1, 2, 3].map((number) => entry(page, `Child ${number}`));
  await field(first, 'First name').fill('Added by mistake');
  await button(page, 'Add another: Child').click();
  await field(second, 'First name').fill('Ana');
  await field(second, 'Born').fill('03/04/2099');
  await option(second, 'Meals').click();
  await option(second, 'Bus').click();
  await button(page, 'Remove Child 1').click();
  await button(page.getByRole('dialog'), 'Remove').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await button(page, 'Add another: Child').click();
  await next(page);
  await expect(field(first, 'Born')).toBeFocused();
  await expect(text(page, /Child 1, Born: enter .* or an earlier date/)).toBeVisible();
  await expect(third).toBeHidden();
  await checkScreen(page, 'wizard-group');
  await field(first, 'Born').fill('03/04/2019');
  await field(first, 'Bus stop').fill('Mill Lane');
  await button(page, 'Remove Child 2').click();

  await test.step('another language shows the agency’s translation, and the date that was meant', async () => {
    await switchLanguage(page, 'es');
    await expect(field(entry(page, 'Hijo 1'), 'Nacimiento')).toHaveValue('2019-03-04');
    await expect(text(page, 'cambió')).toBeHidden();
    await switchLanguage(page, 'en');
  });
  await next(page);
  await option(page, 'All this is true').click();
  await next(page);
  await pickFiles(button(page, 'Choose file'), pdf('family.pdf'));
  await expect(text(page, 'Uploaded')).toBeVisible();
  await next(page);

  await test.step('what is hidden leaves Review, and comes back as it was', async () => {
    await button(page, 'Edit About you').click();
    await option(page, 'Me').click();
    await next(page);
    await expect(heading(page, 'Last')).toBeVisible();
    await next(page);
    await expect(heading(page, 'Review')).toBeVisible();
    await expect(text(page, /Mill Lane|family\.pdf|1,200/)).toHaveCount(0);
    await button(page, 'Edit About you').click();
    await option(page, 'My family').click();
    await button(page, 'Return to Review').click();
    await expect(text(page, /Mill Lane|family\.pdf|1,200\.50/)).toHaveCount(3);
  });
  await expect(text(page, '$12.50')).toBeVisible();
  await checkScreen(page, 'wizard-review-groups');

  await test.step('a fee that changed meanwhile is shown before it applies', async () => {
    const fees = [{ when: family, fee: { amount: 14, currency: 'USD' } }];
    await agency.publish([{ ...GRANT, fees }]);
    await button(page, 'Submit').click();
    await expect(text(page, 'has just changed this procedure')).toBeVisible();
    await expect(text(page, '$14')).toBeVisible();
  });
  await button(page, 'Submit').click();
  await expect(heading(page, 'Submitted')).toBeVisible();
  const [filed] = (await agency.get('/office/cases')).items;
  for (const told of ['$14', 'post office', 'as the reference', 'Expected by'])
    await expect(text(page, told)).toBeVisible();
  await checkScreen(page, 'result-next-steps');
  await button(page, 'Book appointment').click();
  await expect(page).toHaveURL(new RegExp(filed.id));
  expect(filed.fee.amount).toBe(14);
  expect(filed.answers).toEqual({
    name: citizen.user.fullName,
    who: 'My family',
    income: 1200.5,
    children: [{ child: 'Ana', born: '2019-03-04', needs: ['Bus', 'Meals'], stop: 'Mill Lane' }],
    true: 'All this is true',
  });
});
