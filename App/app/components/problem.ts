import { z } from 'zod';

const problemSchema = z.object({
  detail: z.string(),
  status: z.number().optional().catch(undefined),
  errors: z
    .array(z.object({ path: z.string(), message: z.string() }))
    .catch([]),
});

const messageSchema = z.object({ message: z.string().min(1) });

/** What to tell the user about anything thrown, and whether a retry can help. */
export function readProblem(error: unknown) {
  const { detail, status, errors } = problemSchema.safeParse(error).data ?? {
    detail:
      messageSchema.safeParse(error).data?.message ?? 'Something went wrong.',
    errors: [],
  };
  const isRefusal =
    errors.length > 0 ||
    (status !== undefined &&
      status >= 400 &&
      status < 500 &&
      status !== 408 &&
      status !== 429);
  return { status, detail, errors, canRetry: !isRefusal };
}
