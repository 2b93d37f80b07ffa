import { SMALL_PDF } from '../server/testing';
import {
  button,
  checkScreen,
  expect,
  field,
  openApp,
  pickFiles,
  test,
  text,
  untilInstalled,
} from './support';
import { filedCase } from './support/filed-case';
import { pdf } from './support/town';

async function say(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

async function fromCitizen(agency, id) {
  const { items } = await agency.get(`/office/cases/${id}/messages?limit=200`);
  return items.filter(({ sender }) => sender === 'citizen').reverse();
}

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('messages written offline are pending, outlast the app, and are then sent in order', async ({
    page,
    context,
    server,
  }) => {
    const { agency, citizen, id } = await filedCase(server);
    await openApp(page, { agency, citizen, path: `/case/${id}` });
    await button(page, 'Open chat').click();
    await expect(text(page, 'No messages yet')).toBeVisible();
    await button(page, 'Attach a file').click();
    await field(page, 'Message').fill('word '.repeat(801));
    await expect(text(page, /4000 characters at most/)).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await checkScreen(page, 'chat-empty');
    await untilInstalled(page);

    await context.setOffline(true);
    await say(page, 'Is my plan enough?');
    await expect(text(page, /^pending$/)).toBeVisible();
    await agency.post(`/office/cases/${id}/messages`, { text: 'Written while you were away' });
    expect(await fromCitizen(agency, id)).toEqual([]);
    await context.setOffline(false);
    await expect(text(page, /^sent$/)).toBeVisible();
    await expect(text(page, 'Written while you were away')).toBeVisible();

    await context.setOffline(true);
    await pickFiles(button(page, 'Choose file'), pdf('plan.pdf'));
    await expect(button(page, 'Remove plan.pdf')).toBeVisible();
    await say(page, 'Here it is');
    await say(page, '<b>Thank you</b>');
    await field(page, 'Message').fill('Half a thought');
    await page.reload();
    await expect(text(page, /^pending$/)).toHaveCount(2);
    await expect(field(page, 'Message')).toHaveValue('Half a thought');
    await checkScreen(page, 'chat-offline');

    // The queue empties with the chat closed, too.
    await page.goto('/cases');
    await expect(text(page, 'You are offline')).toBeVisible();
    await context.setOffline(false);
    await expect
      .poll(() => fromCitizen(agency, id))
      .toMatchObject([
        { text: 'Is my plan enough?' },
        { text: 'Here it is', attachment: { name: 'plan.pdf' } },
        { text: '<b>Thank you</b>' },
      ]);
    expect(await agency.download((await fromCitizen(agency, id))[1].attachmentKey)).toEqual(
      SMALL_PDF,
    );
  });
});

test('history is paged, a lost ack sends nothing twice, and a refusal shows its cause', async ({
  page,
  server,
}) => {
  const { agency, citizen, id } = await filedCase(server);
  for (let line = 1; line <= 22; line++)
    await agency.post(`/office/cases/${id}/messages`, { text: `Line ${line}.` });

  let sends = 0;
  let acks = 0;
  let beforeSend = async () => {};
  await page.routeWebSocket(/\/chat\?/, (phone) => {
    const upstream = phone.connectToServer();
    phone.onMessage(async (frame) => {
      if (frame.includes('message.send') && ++sends) await beforeSend();
      upstream.send(frame);
    });
    upstream.onMessage((frame) =>
      frame.includes('message.ack') && ++acks === 1 ? phone.close() : phone.send(frame),
    );
  });
  await openApp(page, { agency, citizen, path: `/case/${id}/chat` });
  await expect(text(page, 'Line 22.')).toBeInViewport();
  await expect(text(page, 'Line 1.')).toBeHidden();
  await button(page, 'Show earlier messages').click();
  await expect(text(page, 'Line 1.')).toBeVisible();

  await say(page, 'Only once');
  await expect.poll(() => acks).toBe(2);
  await expect(text(page, 'Only once')).toBeInViewport();
  expect(await fromCitizen(agency, id)).toHaveLength(1);

  beforeSend = () => citizen.post(`/cases/${id}/cancel`);
  await say(page, 'Too late');
  await expect(text(page, /^failed$/)).toBeVisible();
  await expect(text(page, 'The case ended before this message arrived.')).toBeVisible();
  await checkScreen(page, 'chat-failed');
  await button(page, 'Retry').click();
  await expect.poll(() => sends).toBe(4);
  await button(page, 'Remove').click();
  await expect(text(page, 'Too late')).toBeHidden();

  await citizen.post('/auth/sign-out');
  await expect(field(page, 'Password')).toBeVisible();
});
