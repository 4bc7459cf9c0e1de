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
  viewBox="0 0 36 36"
  aria-hidden="true"
>
  <rect width="36" height="36" rx="8" fill="#0066d9" />
  <path
    d="M18 8l9 5v10l-9 5-9-5V13zM9 13l9 5 9-5M18 18v10"
    fill="none"
    stroke="#fff"
    stroke-width="2"
    stroke-linejoin="round"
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
