export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const input = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });

/** Fills text fields by label, in the sheet or screen that is on top. */
export async function fillIn(page, values) {
  for (const [name, text] of Object.entries(values)) {
    await page.getByRole('textbox', { name }).last().fill(text);
  }
}
