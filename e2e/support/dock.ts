import { expect } from '@playwright/test';

/** The things that a loader does again and again, on the screen in front of them. */
export function atTheDock(page) {
  const button = name => page.getByRole('button', { name, exact: true });
  const dialog = page.getByRole('alertdialog').or(page.getByRole('dialog'));
  const scanField = page.getByRole('textbox', {
    name: 'Scan or type a waybill',
  });
  const shown = text => page.getByText(text).filter({ visible: true }).first();
  const confirm = name =>
    dialog.getByRole('button', { name, exact: true }).click();

  return {
    button,
    confirm,
    scanField,
    shown,
    sees: text => expect(shown(text)).toBeVisible(),
    field: name => page.getByRole('textbox', { name, exact: true }),
    tickBox: ({ waybill }) => page.getByRole('checkbox', { name: waybill }),
    row: name => page.getByRole('button', { name }),

    /** As a scanner does it: keys and Enter, with no pause between codes. */
    async scan(...codes) {
      await scanField.focus();
      await page.keyboard.type(codes.map(code => `${code}\n`).join(''));
    },

    async pressAndConfirm(name, confirmName = name) {
      await button(name).click();
      await confirm(confirmName);
    },

    async fromMenu(name) {
      await button('More').click();
      await page.getByRole('menuitem', { name }).click();
    },

    async chooseBranch(name, branch) {
      await page.getByRole('combobox', { name }).selectOption(branch.id);
    },
  };
}
