/** @jest-environment node */
import { z } from 'zod';
import { findCodableMismatches } from '../../scripts/iosChecks/checkCodableFields';
import { createSwiftParser } from '../../scripts/iosChecks/checkSwiftSyntax';

const levelSchema = z.enum(['low', 'high']);
const SCHEMAS = {
  Level: levelSchema,
  Gauge: z.object({
    count: z.int(),
    label: z.string().nullable(),
    levels: z.array(levelSchema),
  }),
};
const SOURCE = `
enum Level: String, Codable {
  case low, high
}
struct Gauge: Codable, Hashable {
  static let maxCount = 3
  let count: Int
  let label: String?
  let levels: [Level]
  var isEmpty: Bool { count == 0 }
}`;

let parser;

beforeAll(async () => {
  parser = await createSwiftParser();
});

function findProblems(source) {
  return findCodableMismatches(parser, [source], SCHEMAS);
}

test('accepts matching types, whatever their static and computed properties', () => {
  expect(findProblems(SOURCE)).toEqual([]);
});

test.each([
  ['a missing field', 'let count: Int', '', 'Gauge lacks "count: Int"'],
  [
    'an extra field',
    'let count: Int',
    'let count: Int\n  let size: Double',
    'Gauge has "size: Double", which its schema lacks',
  ],
  ['another type', 'count: Int', 'count: Double', 'Gauge lacks "count: Int"'],
  ['a missing optional', 'String?', 'String', 'Gauge lacks "label: String?"'],
  ['a missing enum case', 'low, high', 'low', 'Level lacks "case high"'],
  [
    'a schema without a type',
    'struct Gauge',
    'struct Dial',
    'No Codable Swift type is named Gauge',
  ],
  [
    'a type without a schema',
    'struct Gauge',
    'struct Dial',
    'Dial is Codable but has no entry in CODABLE_SCHEMAS',
  ],
])('reports %s', (_name, text, replacement, expectedProblem) => {
  expect(findProblems(SOURCE.replace(text, replacement))).toContain(
    expectedProblem,
  );
});
