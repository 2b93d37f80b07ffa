import { asCitizen, PERMIT } from '../server/testing';
import { button, checkScreen, expect, heading, openApp, tab, test, text } from './support';
import { filedCase } from './support/filed-case';

test('a status push arrives once, and tapping it opens the case at its new event', async ({
  page,
  context,
  server,
}) => {
  const { agency, citizen, id, number } = await filedCase(server);
  const push = (words) => page.getByRole('button', { name: words });
  await openApp(page, { agency, citizen, path: '/cases' });
  await expect(button(page, 'Notifications')).toBeVisible();

  await agency.move(id, 'action_required', { note: 'Send a plan of the street' });
  await expect(push(`Case ${number}: Action required`)).toBeVisible();
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
  await checkScreen(page, 'push');
  await push(`Case ${number}: Action required`).click();
  await expect(
    page.getByRole('listitem').filter({ hasText: 'Send a plan of the street' }),
  ).toContainText('Action required');
  await button(page, 'Back').click();
  await expect(button(page, 'Notifications')).toBeVisible();

  await test.step('a push goes away once its case is opened some other way', async () => {
    await agency.move(id, 'in_review');
    await agency.move(id, 'action_required');
    await expect(push(`Case ${number}: Action required`)).toBeVisible();
    await text(page, 'View details').click();
    await expect(button(page, 'Dismiss notification')).toBeHidden();
    await button(page, 'Back').click();
  });

  await test.step('news from another agency waits while offline, and switches agency', async () => {
    const harbour = await server.agency({ name: 'Harbour Office', primaryColor: '#C2410C' });
    await context.setOffline(true);
    const other = await asCitizen(server.url, harbour.id, citizen.token).fileCase();
    await harbour.move(other.id, 'in_review', { note: 'The harbour master has it' });
    await context.setOffline(false);
    await push(`Case ${other.number}: In review`).click();
    await expect(text(page, 'The harbour master has it')).toBeVisible();
    await expect(text(page, 'Harbour Office')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Notifications')).toBeVisible();
  });

  await test.step('news from while the app was closed rings at the next start only', async () => {
    await page.goto('about:blank');
    await agency.move(id, 'in_review');
    await page.goto('/cases');
    await expect(push(`Case ${number}: In review`)).toBeVisible();
    await page.reload();
    await button(page, 'Notifications, 1 unread').click();
    await expect(heading(page, 'Notifications')).toBeVisible();
    await expect(button(page, 'Dismiss notification')).toBeHidden();
  });

  await push(/Riverside Council 1 unread/).click();
  await expect(push(/Unread.*In review/)).toContainText(PERMIT.name);
  await checkScreen(page, 'notifications');
  await button(page, 'Mark all as read').click();
  await expect(push(/Unread/)).toBeHidden();
  await button(page, 'Back').click();

  await test.step('turned off in Profile, news reaches only the bell', async () => {
    await tab(page, 'Profile').click();
    await page.getByRole('switch', { name: 'Case updates' }).click();
    await page.getByRole('switch', { name: 'Status emails' }).click();
    await expect.poll(() => citizen.get('/notifications/settings')).toEqual({ email: false });
    await agency.move(id, 'approved');
    await button(page, 'Notifications, 1 unread').click();
    await expect(button(page, 'Dismiss notification')).toBeHidden();
    await push(`Case ${number}: Approved`).click();
    await expect(heading(page, 'Timeline')).toBeVisible();
  });
});
