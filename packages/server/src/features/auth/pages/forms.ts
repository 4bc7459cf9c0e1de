import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { PASSWORD_MIN_LENGTH, Refusal } from '@haulbook/data';

import { type FormField, type HostedPage, sendPage } from './layout';

interface FormPage {
  draw(
    request: FastifyRequest,
    reply: FastifyReply,
    refusal?: Refusal,
  ): Promise<HostedPage>;
  submit(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply>;
}

/** A refused form is drawn again, with its reason and what was typed. */
export function addFormPage(
  pages: FastifyInstance,
  path: string,
  { draw, submit }: FormPage,
) {
  pages.get(path, async (request, reply) =>
    sendPage(reply, await draw(request, reply)),
  );
  pages.post(path, async (request, reply) => {
    try {
      return await submit(request, reply);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return sendPage(
        reply.code(error.status),
        await draw(request, reply, error),
      );
    }
  });
}

export const emailField = (value?: string): FormField => ({
  name: 'email',
  label: 'Email',
  type: 'email',
  autocomplete: 'username',
  value,
});

export const newPasswordField = (label: string): FormField => ({
  name: 'password',
  label,
  type: 'password',
  autocomplete: 'new-password',
  hint: `At least ${PASSWORD_MIN_LENGTH} characters`,
});
