export const button = (page, name) => page.getByRole('button', { name }).last();
export const field = (page, name) => page.getByRole('textbox', { name }).last();
export const heading = (page, name) =>
  page.getByRole('heading', { name }).last();
export const text = (page, words) =>
  page.getByText(words).filter({ visible: true }).last();

export async function fromMenu(page, name) {
  await button(page, 'More').click();
  await page.getByRole('menuitem', { name }).click();
}
