export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

/** A row or tile is a button whose name is all of its text, so a part will do. */
export const row = (page, name) => page.getByRole('button', { name });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const checkbox = (page, name) => page.getByRole('checkbox', { name });

export const heading = (page, name) => page.getByRole('heading', { name });

export const text = (page, words) =>
  page.getByText(words).filter({ visible: true });

/** Any kind of input, by its whole label. */
export const input = (page, label) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });

/** A text field of the sheet or screen on top, by part of its name. */
export const field = (page, name) => page.getByRole('textbox', { name }).last();

export const scanField = page => input(page, 'Scan or type a waybill');

export const dialog = page =>
  page.getByRole('alertdialog').or(page.getByRole('dialog'));
