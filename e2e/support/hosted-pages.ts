import { button, input } from './controls';

export async function register(page, { name, email, password }) {
  await input(page, 'Name').fill(name);
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Create account').click();
}

export async function signInWith(page, { email, password }) {
  await input(page, 'Email').fill(email);
  await input(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
