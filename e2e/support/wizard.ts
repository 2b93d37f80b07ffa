import { button, field } from './phone';

export const slot = (page, name) => page.getByRole('group', { name });
export const next = (page) => button(page, 'Next').click();

/** Answers the two steps of `PARKING`. */
export async function fillParking(page) {
  await field(page, 'Owner').fill('Zoë <b>Núñez</b>');
  await field(page, 'ID number').fill('00.123-456');
  await field(page, 'Date of birth').fill('1 January 1990');
  await next(page);
  await field(page, 'Length in metres').fill('4,5');
  await page.getByRole('radio', { name: 'Electric' }).click();
  await next(page);
}
