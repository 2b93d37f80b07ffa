import { publishSlot } from '../server/appointments/testing/slots';
import { PERMIT, SMALL_PDF } from '../server/testing';
import {
  button,
  checkScreen,
  expect,
  expectRefusal,
  field,
  openApp,
  pickFiles,
  test,
  text,
} from './support';
import { pdf } from './support/town';

async function fileInApp(page, server, signedIn) {
  const agency = await server.agency({
    procedures: [{ ...PERMIT, requiredDocs: [], needsAppointment: true }],
  });
  await publishSlot(agency);
  await openApp(page, {
    agency,
    citizen: signedIn ? await server.citizen(agency) : undefined,
    path: '/file/permit',
  });
  await field(page, 'Reason').fill('A street party');
  await button(page, 'Next').click();
  await button(page, 'Submit').click();
  await expect(text(page, 'Case number')).toBeVisible();
  const [{ caseId }] = (await agency.get('/office/events')).items;
  const requested = await agency.move(caseId, 'action_required', {
    note: 'Which houses are affected?',
    requestedDocs: [{ key: 'plan', label: 'Plan of the street' }],
  });
  return { agency, ...requested };
}

async function respondAndBook(page) {
  await button(page, 'Respond to request').click();
  await field(page, 'Your answer').fill('Numbers 2 to 18');
  await pickFiles(button(page, 'Choose file').first(), pdf('plan.pdf'));
  await button(page, 'Send answer').click();
  await expect(text(page, /You answered on/)).toBeVisible();

  await button(page, 'Book appointment').click();
  await page.getByRole('group', { name: 'Town hall' }).getByRole('button').click();
  await button(page, 'Confirm').click();
  await button(page, 'Back to the case').click();
  await expect(button(page, 'Cancel appointment')).toBeVisible();
}

test('a case goes from submission through a request, a chat and a visit to its issued document', async ({
  page,
  server,
}) => {
  const { agency, id, number } = await fileInApp(page, server, true);
  await page.getByRole('button', { name: `Case ${number}: Action required` }).click();
  await respondAndBook(page);

  const chat = `/office/cases/${id}/messages`;
  await agency.post(chat, {
    text: 'Please bring this form with you.',
    attachmentKey: (await agency.upload(SMALL_PDF, 'form.pdf')).fileKey,
  });
  await button(page, 'Dismiss notification').click();
  await expect(text(page, '1 new message')).toBeVisible();
  await checkScreen(page, 'case-with-appointment');
  await button(page, 'Open chat').click();
  await field(page, 'Message').fill('Should I sign it beforehand?');
  await button(page, 'Send').click();
  await expect(text(page, /^sent$/)).toBeVisible();
  await agency.post(chat, { text: 'No, sign it at the desk.' });
  await expect(text(page, 'No, sign it at the desk.')).toBeVisible();
  await expect(text(page, 'form.pdf')).toBeVisible();
  await checkScreen(page, 'chat');

  const { items: events } = await agency.get('/office/events');
  expect(events.map(({ type }) => type)).toEqual([
    'case.submitted',
    'case.status_changed',
    'case.responded',
    'appointment.booked',
    'message.received',
  ]);
  await agency.post(`/office/appointments/${events[3].data.appointmentId}/attendance`, {
    attended: true,
  });
  await agency.move(id, 'in_review');
  await agency.move(id, 'approved', {
    resultFileKeys: [(await agency.upload(SMALL_PDF, 'permit.pdf')).fileKey],
  });

  await page.getByRole('button', { name: `Case ${number}: Approved` }).click();
  await expect(text(page, /You attended on/)).toBeVisible();
  await page.getByRole('button', { name: /^permit.*\.pdf/ }).click();
  await expect(page.getByRole('img', { name: /Picture of page 1/ })).toBeVisible();
});

test('a guest answers, books and cancels by their code, and has no chat', async ({
  page,
  server,
}) => {
  await page.clock.install();
  const { agency, id, trackingCode } = await fileInApp(page, server, false);
  await page.goto('/track');
  await field(page, 'Tracking code').fill(trackingCode);
  await button(page, 'Check status').click();
  await button(page, 'Open case').click();
  await respondAndBook(page);
  await expect(text(page, /^Reminder$/)).toBeVisible();
  await expect(button(page, 'Open chat')).toBeHidden();

  await button(page, 'Cancel appointment').click();
  await button(page.getByRole('dialog'), 'Cancel appointment').click();
  await expect(button(page, 'Book appointment')).toBeVisible();
  expect((await agency.get('/office/slots')).items).toMatchObject([{ booked: 0 }]);

  // A guest has no socket, yet the open screen follows the agency.
  await agency.move(id, 'in_review', { note: 'We are on it' });
  await page.clock.fastForward(10_000);
  await expect(text(page, 'We are on it')).toBeVisible();
});

test('requests follow one another: part of an answer, a replaced request, a correction, a decision', async ({
  page,
  server,
}) => {
  const stall = {
    ...PERMIT,
    durationDays: 5,
    nextSteps: 'Pay at the town hall.',
    fee: { amount: 10, currency: 'USD' },
    fees: [{ when: { field: 'goods', is: 'Food' }, fee: { amount: 25, currency: 'USD' } }],
    fields: [
      { key: 'street', label: 'Street', type: 'text' },
      {
        key: 'goods',
        label: 'Goods',
        type: 'choice',
        options: ['Flowers', 'Food'],
        required: true,
      },
      {
        key: 'kitchen',
        label: 'Kitchen',
        type: 'text',
        required: true,
        when: { field: 'goods', is: 'Food' },
      },
      { key: 'helper', label: 'Name', type: 'text', group: 'helpers' },
    ],
    groups: [{ key: 'helpers', label: 'Helper' }],
  };
  const agency = await server.agency({ procedures: [stall] });
  const citizen = await server.citizen(agency);
  const { id, trackingCode } = await citizen.fileCase({
    answers: { street: 'High St', goods: 'Flowers', helpers: [{ helper: 'Bo' }, { helper: 'Cy' }] },
  });
  const requestedDocs = [
    { key: 'plan', label: 'Site plan' },
    { key: 'deed', label: 'Deed' },
  ];
  await agency.move(id, 'action_required', { requestedDocs, dueOn: '2099-01-31' });
  await openApp(page, { agency, path: '/track' });
  await field(page, 'Tracking code').fill(trackingCode);
  await button(page, 'Check status').click();
  await expect(text(page, /on the phone that filed the case/)).toBeVisible();

  await openApp(page, { agency, citizen, path: '/cases' });
  await text(page, /Your turn.*Due by Jan 31, 2099/).click();
  await button(page, 'Respond to request').click();
  await pickFiles(button(page, 'Choose file').first(), pdf('plan.pdf'));
  await expect(text(page, /Not attached: Deed/)).toBeVisible();
  await button(page, 'Send answer').click();
  await expect(text(page, 'Not sent yet')).toBeVisible();
  await button(page, 'Back').click();
  await text(page, /It is the agency’s turn/).click();

  await button(page, 'Add to your answer').click();
  await field(page, 'Your answer').fill('The deed is on its way');
  await agency.move(id, 'action_required', {
    note: 'You sell soup.',
    correctFields: ['goods', 'helper'],
  });
  await expect(text(page, /an answer to an earlier request/)).toBeVisible();
  await button(page, 'Dismiss notification').click();
  await checkScreen(page, 'respond-earlier');
  await button(page, 'Discard it and start again').click();
  await expect(field(page, 'Your answer')).toHaveValue('');
  await expect(field(page, 'Street')).toBeHidden();
  await page.getByRole('radio', { name: 'Food' }).click();
  await button(page, 'Send answer').click();
  await expectRefusal(field(page, 'Kitchen'), /required/);
  await field(page, 'Kitchen').fill('Mill Lane');
  await field(page, 'Name').last().fill('Cyril');
  await checkScreen(page, 'respond-correction');
  await page.route('**/responses', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Send answer').click();
  for (const words of [
    'Goods: was “Flowers”, now “Food”',
    'Helper 2, Name: was “Cy”, now “Cyril”',
    'Document: Deed',
    '$25',
    'Pay at the town hall.',
  ])
    await expect(text(page, words)).toBeVisible();
  await checkScreen(page, 'case-corrected');

  await agency.move(id, 'action_required', { note: 'Which soup?' });
  await button(page, 'Respond to request').click();
  await expect(field(page, 'Your answer')).toHaveValue('');

  for (const to of ['in_review', 'rejected', 'closed']) await agency.move(id, to);
  await page.goto('/cases');
  await expect(page.getByRole('button', { name: /Rejected Closed Street permit/ })).toBeVisible();
  await checkScreen(page, 'cases-closed');
});
