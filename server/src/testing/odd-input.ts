import fc from 'fast-check';
import type { OpenAPIV3_1 } from 'openapi-types';

type Schema = OpenAPIV3_1.SchemaObject;

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\r\nBcc: x',
    "'; --",
    '%_\\',
    '__proto__',
    '😀'.repeat(300),
  ],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2026-02-30', '0000-01-01T00:00:00Z'],
  ...['0001-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2026-01-01T23:59:60Z'],
  ...[
    '-1',
    '1e309',
    'NaN',
    '9'.repeat(40),
    '0.0000001',
    'Mars/Olympus',
    '+25:00',
    'x'.repeat(9_000),
  ],
  `00000000-0000-4000-8000-000000000000_${'9'.repeat(30)}`,
];
const ODD_NUMBERS = [-1, 0, 0.5, 1e-9, 32_768, 2 ** 31, 2 ** 53, -1e308, 1e308];
const ODD_SHAPES = [undefined, null, true, [], {}, [null], { a: {} }, Array<object>(600).fill({})];

export const ODD_VALUES: unknown[] = [...ODD_TEXT, ...ODD_NUMBERS, ...ODD_SHAPES];

/** A value that fits the schema, taking `known` values by field name, with every field present. */
export function fitting(schema: Schema, known: Record<string, unknown>, name = ''): unknown {
  const choice = schema.anyOf?.[0] ?? schema.oneOf?.[0];
  if (schema.enum) return schema.enum[0];
  if (name in known) return known[name];
  if (choice) return fitting(choice, known, name);
  if ('items' in schema) return [fitting(schema.items as Schema, known)];
  if (schema.properties) {
    const fields = Object.entries(schema.properties);
    return Object.fromEntries(fields.map(([key, inner]) => [key, fitting(inner, known, key)]));
  }
  if (schema.type === 'boolean') return true;
  return schema.type === 'integer' || schema.type === 'number' ? 2 : 'mint';
}

/** Copies of a value with one part spoiled: `count` seeded picks of odd values for every part. */
export function spoiled(value: unknown, count: number, seed: number): unknown[] {
  const picks = fc.shuffledSubarray(ODD_VALUES, { minLength: count, maxLength: count });
  const whole = fc.sample(picks, { seed, numRuns: 1 }).flat();
  if (!(value instanceof Object)) return whole;
  const parts = Object.entries(value).flatMap(([key, part], index) =>
    spoiled(part, count, seed * 31 + index).map((odd) =>
      Array.isArray(value) ? [odd] : { ...value, [key]: odd },
    ),
  );
  return [...whole, ...parts];
}
