export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const input = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
