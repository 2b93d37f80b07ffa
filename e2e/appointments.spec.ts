import { text as readText } from 'node:stream/consumers';
import { publishSlot } from '../server/appointments/testing/slots';
import { button, checkScreen, checkSheet, expect, openApp, test, text } from './support';
import { filedCase } from './support/filed-case';

const DAY = 86_400_000;
/** Half past midnight for the agency, which is still the day before for the phone. */
const inDays = (days, time = '00:30') =>
  `${new Date(Date.now() + days * DAY).toISOString().slice(0, 10)}T${time}`;
const time = (page) => page.getByRole('button', { name: /^12:30\sAM$/ });
const reminders = (page) =>
  page.evaluate(() =>
    JSON.parse(localStorage['data/v1/reminders/'] ?? '[]').map(({ at }) => Date.parse(at)),
  );

test('of two people who confirm the last seat together, one is told that it is gone', async ({
  page,
  browser,
  server,
}) => {
  const { agency, citizen, id } = await filedCase(server);
  const rival = await server.citizen(agency);
  await openApp(page, { agency, citizen, path: `/case/${id}/book` });
  await expect(text(page, 'No times are free')).toBeVisible();
  await checkScreen(page, 'booking-none');
  await publishSlot(agency, { startsAt: inDays(3) });
  await publishSlot(agency, { startsAt: inDays(5, '15:00'), office: 'Market annex' });
  const phones = [page, await browser.newPage()];
  await page.reload();
  await openApp(phones[1], {
    agency,
    citizen: rival,
    path: `/case/${(await rival.fileCase()).id}/book`,
  });

  for (const phone of phones) await time(phone).click();
  await checkSheet(page, 'booking-confirm');
  const outcomes = await Promise.all(
    phones.map(async (phone) => {
      await button(phone, 'Confirm').click();
      return text(phone, /^(Appointment booked|Slot no longer available)$/).textContent();
    }),
  );
  expect(outcomes.toSorted()).toEqual(['Appointment booked', 'Slot no longer available']);

  const late = phones[outcomes.indexOf('Slot no longer available')];
  await expect(text(late, 'Market annex')).toBeVisible();
  await expect(time(late)).toBeHidden();
  await checkScreen(late, 'booking-refused');
  await phones[1].close();
});

test('a reminder is scheduled 24 hours before a booking, and goes when the booking does', async ({
  page,
  server,
}) => {
  const { agency, citizen, id } = await filedCase(server);
  const slot = await publishSlot(agency, { startsAt: inDays(3), office: 'Town hall, desk 2' });
  for (const days of [3, 4, 6, 70])
    await publishSlot(agency, { startsAt: inDays(days, '15:00'), office: `Annex ${days}` });
  const dayBefore = Date.parse(slot.startsAt) - DAY;
  await openApp(page, { agency, citizen, path: `/case/${id}` });
  await button(page, 'Book appointment').click();
  const agencyDay = new Date(slot.startsAt).toLocaleDateString('en-US', {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    timeZone: slot.timeZone,
  });
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName(agencyDay);
  await checkScreen(page, 'booking-calendar');
  while (await button(page, 'Later month').isEnabled()) await button(page, 'Later month').click();
  await expect(text(page, 'Annex 70')).toBeVisible();
  while (await button(page, 'Earlier month').isEnabled())
    await button(page, 'Earlier month').click();

  await time(page).click();
  await button(page, 'Confirm').click();
  await expect(text(page, /^Reminder$/)).toBeVisible();
  expect(await reminders(page)).toEqual([dayBefore]);
  await checkScreen(page, 'booking-done');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  const event = await readText(await download.createReadStream());
  expect(event).toContain(`DTSTART:${slot.startsAt.replace(/[-:]|\.000/g, '')}\r\n`);
  expect(event).toContain('LOCATION:Town hall\\, desk 2\\, 1 Main Street\r\n');

  await button(page, 'Back to the case').click();
  await expect(text(page, '1 Main Street')).toBeVisible();
  await button(page, 'Change the time').click();
  await expect(text(page, /You keep your appointment of/)).toBeVisible();
  await checkScreen(page, 'booking-move');
  await page.getByRole('button', { name: /^3:00\sPM$/ }).click();
  await button(page, 'Confirm').click();
  await button(page, 'Back to the case').click();
  await expect(text(page, 'Annex 3')).toBeVisible();
  await expect.poll(() => reminders(page)).toEqual([dayBefore + 14.5 * 3_600_000]);
  await button(page, 'Cancel appointment').click();
  await checkSheet(page, 'booking-cancel');
  await button(page.getByRole('dialog'), 'Cancel appointment').click();
  await expect(text(page, /You cancelled your appointment/)).toBeVisible();
  await expect.poll(() => reminders(page)).toEqual([]);

  await test.step('a booking made on another phone brings a reminder, which goes with the case', async () => {
    await citizen.post('/appointments', { caseId: id, slotId: slot.id });
    await expect.poll(() => reminders(page)).toEqual([dayBefore]);
    await citizen.post(`/cases/${id}/cancel`);
    await expect.poll(() => reminders(page)).toEqual([]);
  });

  await test.step('a reminder that is due opens its case', async () => {
    await citizen.post('/appointments', { caseId: (await citizen.fileCase()).id, slotId: slot.id });
    await expect.poll(() => reminders(page)).toEqual([dayBefore]);
    await page.clock.setSystemTime(dayBefore + 60_000);
    await page.goto('/cases');
    await page.getByRole('button', { name: /Your appointment is on/ }).click();
    await expect(button(page, 'Cancel appointment')).toBeVisible();
  });

  await test.step('a visit whose time has passed can be booked again', async () => {
    await page.clock.setSystemTime(dayBefore + 2 * DAY);
    await page.reload();
    await expect(text(page, /Your appointment was on/)).toBeVisible();
    await expect(button(page, 'Book appointment')).toBeEnabled();
  });
});
