import type { FastifyReply } from 'fastify';

import type { Refusal } from '@haulbook/data';

import { type Content, html } from './html';

export interface HostedPage {
  title: string;
  lead?: string;
  body: Content;
}

const MARK = html`<svg
  width="36"
  height="36"
  viewBox="0 0 108 108"
  aria-hidden="true"
>
  <rect width="108" height="108" rx="24" fill="#0062d1" />
  <path
    fill="#fff"
    d="M54 20 82 35 54 50 26 35Z M24 39.5 51.5 54.3V88L24 73Z"
  />
  <path
    fill="#b9d8ff"
    d="M84 39.5V46L56.5 60.8V54.3Z M84 53V59.5L56.5 74.3V67.8Z M84 66.5V73L56.5 88V81.3Z"
  />
</svg>`;

export const sendPage = (
  reply: FastifyReply,
  { title, lead, body }: HostedPage,
) =>
  reply.type('text/html; charset=utf-8').send(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <title>${title} · Haulbook</title>
          <link rel="icon" href="data:," />
          <link rel="stylesheet" href="/auth/style.css" />
        </head>
        <body>
          <main>
            <div class="brand">${MARK} Haulbook</div>
            <h1>${title}</h1>
            ${lead && html`<p>${lead}</p>`} ${body}
          </main>
        </body>
      </html>`.markup,
  );

export interface FormField {
  name: string;
  label: string;
  type: 'text' | 'email' | 'password';
  autocomplete: string;
  value?: string;
  hint?: string;
}

function fieldRow(
  { name, label, type, autocomplete, value, hint }: FormField,
  error?: string,
) {
  const note = error ?? hint;
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      type="${type}"
      value="${value}"
      autocomplete="${autocomplete}"
      required
      ${note && html`aria-describedby="${name}-note"`}
      ${error && html`aria-invalid="true" autofocus`}
    />
    ${note && html`<small id="${name}-note" class="${error && 'error'}">${note}</small>`}
  </div>`;
}

interface Form {
  action: string;
  hidden: Record<string, string>;
  fields: FormField[];
  button: string;
  refusal?: Refusal;
}

export function form(
  reply: FastifyReply,
  { action, hidden, fields, button, refusal }: Form,
) {
  const errorOf = ({ name }: FormField) =>
    refusal?.errors?.find(({ path }) => path === name)?.message;
  return html`<form method="post" action="${action}" novalidate>
    ${refusal && !refusal.errors && html`<p class="error" role="alert">${refusal.detail}.</p>`}
    ${Object.entries({ ...hidden, _csrf: reply.generateCsrf() }).map(
      ([name, value]) =>
        html`<input type="hidden" name="${name}" value="${value}" />`,
    )}
    ${fields.length > 0 && html`<div class="group">${fields.map(one => fieldRow(one, errorOf(one)))}</div>`}
    <button class="button" type="submit">${button}</button>
  </form>`;
}
