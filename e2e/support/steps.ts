import { expect } from '@playwright/test';

import { button, dialog, field, input, row, scanField, text } from './locators';

/** A sheet is drawn after the screen that it covers, so the last match is on top. */
export const press = (page, name) => row(page, name).last().click();

export const sees = (page, words) =>
  expect(text(page, words).first()).toBeVisible();

export async function fillIn(page, values) {
  for (const [name, typed] of Object.entries(values)) {
    await field(page, name).fill(typed);
  }
}

export async function choose(page, menu, item) {
  await press(page, menu);
  await page.getByRole('menuitem', { name: item }).click();
}

export const fromMenu = (page, item) => choose(page, /^More$/, item);

export const confirm = (page, name) => button(dialog(page), name).click();

export async function pressAndConfirm(page, name, confirmName = name) {
  await button(page, name).click();
  await confirm(page, confirmName);
}

export async function answer(page, label, typed, confirmName) {
  await input(dialog(page), label).fill(typed);
  await confirm(page, confirmName);
}

/** As a scanner does it: keys and Enter, with no pause between codes. */
export async function scan(page, ...codes) {
  await scanField(page).focus();
  await page.keyboard.type(codes.map(code => `${code}\n`).join(''));
}

export const chooseBranch = (page, label, { code, name }) =>
  input(page, label).selectOption({ label: `${code} · ${name}` });

/** Fills in the page that the server hosts. */
export async function register(page, { name, email, password }) {
  await input(page, 'Name').fill(name);
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}
