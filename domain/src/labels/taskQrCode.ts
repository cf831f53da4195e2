import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits';
import { type TaskFields, taskFieldsSchema } from '../models/task';
import { sanitizeLine } from '../ocr/ocrRows';
import { truncateText } from '../values/text';

/** Holds only the fields that the code fills, so it can be spread over a form's values. */
export type TaskQrFields = Partial<
  Pick<TaskFields, 'title' | 'notes' | 'due' | 'recurrence' | 'interval'>
>;

const MAX_TEXT_TITLE_LENGTH = 120;
const URL_PATTERN = /^(?:[a-z][a-z\d+.-]*:\/\/|www\.)\S+$/i;

/** An invalid field reads as absent, so that the valid ones still fill the form. */
const taskJsonSchema = z.object({
  title: z.string().catch(''),
  due: taskFieldsSchema.shape.due.catch(null),
  recurrence: taskFieldsSchema.shape.recurrence.nullable().catch(null),
  interval: taskFieldsSchema.shape.interval.nullable().catch(null),
});

function sanitizeField(text: string, maxLength: number): string {
  return truncateText(sanitizeLine(text), maxLength).trim();
}

/** Returns undefined when `content` is not JSON, which is normal for a QR code. */
function parseJson(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    return undefined;
  }
}

function parseTaskJson(content: string): TaskQrFields {
  const result = taskJsonSchema.safeParse(parseJson(content));
  if (!result.success) return {};

  const { due, recurrence, interval } = result.data;
  const title = sanitizeField(result.data.title, MAX_NAME_LENGTH);
  const fields: TaskQrFields = {};
  if (title) fields.title = title;
  if (due) fields.due = due;
  if (recurrence) fields.recurrence = recurrence;
  if (recurrence && interval) fields.interval = interval;
  return fields;
}

/** Task JSON fills its valid fields, a URL fills `notes`, and any other text fills `title`. */
export function parseTaskQrCode(content: string): TaskQrFields {
  const jsonFields = parseTaskJson(content.trim());
  if (Object.keys(jsonFields).length > 0) return jsonFields;

  const text = sanitizeField(content, MAX_NOTES_LENGTH);
  if (text === '') return {};
  return URL_PATTERN.test(text)
    ? { notes: text }
    : { title: sanitizeField(text, MAX_TEXT_TITLE_LENGTH) };
}

/** Adds `interval` only above 1; without it, "every 6 months" would scan as "monthly". */
export function buildTaskQrContent(
  task: Pick<TaskFields, 'title' | 'due' | 'recurrence'> & { interval?: number },
): string {
  const { title, due, recurrence, interval = 1 } = task;
  return JSON.stringify({
    title,
    due: due ?? undefined,
    recurrence,
    interval: recurrence !== 'none' && interval > 1 ? interval : undefined,
  });
}
