import { checkVoidable, LIMITS } from '@haulbook/data';

import { dialogs } from '@app/components';

/** It refuses a paid document before anyone types a reason. */
export async function askToVoid(
  document: Parameters<typeof checkVoidable>[0],
  message: string,
  submit: (reason: string) => unknown,
) {
  checkVoidable(document);
  await dialogs.prompt({
    title: `Void ${document.number}?`,
    message,
    label: 'Reason',
    maxLength: LIMITS.noteLength,
    confirmLabel: 'Void',
    destructive: true,
    submit,
  });
}
