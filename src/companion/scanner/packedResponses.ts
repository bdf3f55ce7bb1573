import { z } from 'zod';
import type { ResponseRow } from '../../domain/transcripts/transcriptTypes';

const VALUES_PER_RESPONSE = 10;

/**
 * Responses are the bulk of the stored state. One flat list of numbers takes a
 * fraction of the text, and of the memory while saving, that objects would.
 */
type PackedResponses = { models: string[]; values: number[] };

export function packResponses(rows: ResponseRow[]): PackedResponses {
  const models: string[] = [];
  const values = new Array<number>(rows.length * VALUES_PER_RESPONSE);
  rows.forEach((row, rowIndex) => {
    if (!models.includes(row.model)) {
      models.push(row.model);
    }
    const start = rowIndex * VALUES_PER_RESPONSE;
    values[start] = row.responseKey;
    values[start + 1] = row.messageKey;
    values[start + 2] = Number(row.isSidechain);
    values[start + 3] = row.time;
    values[start + 4] = models.indexOf(row.model);
    values[start + 5] = row.tokens.input;
    values[start + 6] = row.tokens.output;
    values[start + 7] = row.tokens.cacheRead;
    values[start + 8] = row.tokens.cacheWrite5m;
    values[start + 9] = row.tokens.cacheWrite1h;
  });
  return { models, values };
}

function unpackResponses({ models, values }: PackedResponses): ResponseRow[] {
  const rows: ResponseRow[] = [];
  for (let start = 0; start < values.length; start += VALUES_PER_RESPONSE) {
    rows.push({
      responseKey: values[start],
      messageKey: values[start + 1],
      isSidechain: values[start + 2] === 1,
      time: values[start + 3],
      model: models[values[start + 4]],
      tokens: {
        input: values[start + 5],
        output: values[start + 6],
        cacheRead: values[start + 7],
        cacheWrite5m: values[start + 8],
        cacheWrite1h: values[start + 9],
      },
    });
  }
  return rows;
}

function isValueList(values: unknown): values is number[] {
  return (
    Array.isArray(values) &&
    values.length % VALUES_PER_RESPONSE === 0 &&
    values.every(value => Number.isSafeInteger(value) && value >= 0)
  );
}

/** Validates the result of `packResponses` and unpacks it. */
export const packedResponsesSchema = z
  .object({
    models: z.array(z.string()),
    values: z.custom<number[]>(isValueList),
  })
  .transform(unpackResponses)
  .refine(rows => rows.every(({ model }) => model !== undefined));
