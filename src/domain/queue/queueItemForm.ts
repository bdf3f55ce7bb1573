import { z } from 'zod';
import type { QueueItem } from './queueItemSchema';

export const MAX_TEXT_LENGTH = 2000;
export const MAX_PROJECT_FIELD_LENGTH = 300;

/** The title of the group without a project. Typed as a project, it means none. */
const GENERAL_PROJECT_PATTERN = /^general$/i;

/** Counts code points, so that an emoji is not two characters. Outer whitespace is not counted. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

const projectFieldSchema = z
  .string()
  .trim()
  .refine(
    value => countCharacters(value) <= MAX_PROJECT_FIELD_LENGTH,
    'too_long',
  )
  // A line break would split the group's line in the kickoff text.
  .transform(value => value.replace(/[\r\n]+/g, ' ') || null);

const formSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'required')
    .refine(text => countCharacters(text) <= MAX_TEXT_LENGTH, 'too_long'),
  project: projectFieldSchema.transform(project =>
    GENERAL_PROJECT_PATTERN.test(project ?? '') ? null : project,
  ),
  repoPath: projectFieldSchema,
  branch: projectFieldSchema,
});

/** The form's fields as typed. */
export type QueueFormValues = z.input<typeof formSchema>;

/** The form's fields as stored in a QueueItem. */
export type QueueItemContent = z.output<typeof formSchema>;

export type QueueFormField = keyof QueueFormValues;

export type QueueFormErrors = Partial<
  Record<QueueFormField, 'required' | 'too_long'>
>;

export type QueueFormResult =
  | { ok: true; content: QueueItemContent }
  | { ok: false; errors: QueueFormErrors };

export function parseQueueForm(values: QueueFormValues): QueueFormResult {
  const result = formSchema.safeParse(values);
  if (result.success) {
    return { ok: true, content: result.data };
  }
  const errors = Object.fromEntries(
    result.error.issues.map(issue => [issue.path[0], issue.message]),
  );
  return { ok: false, errors };
}

/** Returns the form's values for `item`, or empty values if `item` is null. */
export function getFormValues(item: QueueItem | null): QueueFormValues {
  return {
    text: item?.text ?? '',
    project: item?.project ?? '',
    repoPath: item?.repoPath ?? '',
    branch: item?.branch ?? '',
  };
}

/** Returns the fields of `values` that differ from `original`. */
export function getChangedFields<Values extends object>(
  original: Values,
  values: Values,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => original[name as keyof Values] !== value,
    ),
  ) as Partial<Values>;
}
