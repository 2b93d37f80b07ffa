import { button, field } from './phone';

export const picture = (page, number) =>
  page.getByAltText(`Picture of page ${number}.`).filter({ visible: true }).first();

export const showAs = (page, name) => page.getByRole('radio', { name }).click();

export async function sign(page, password) {
  await field(page, 'Password').fill(password);
  await button(page, 'Sign').click();
}
