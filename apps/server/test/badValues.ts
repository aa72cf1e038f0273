import fc from 'fast-check';

const NESTING_DEPTH = 10_000;
/** `JSON.stringify` overflows the stack on the nested value, so `serializeBody` inserts its text. */
const DEEP_NESTING_MARKER = '<deep nesting>';

export const EDGE_VALUES = [
  ...['', ' ', 'a\0b', '\ud800', 'a\udfff', '\\u0000', `'; --`, 'x'.repeat(50_001)],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53, -1e308, 5e-324],
  ...['2027-02-30', '0000-01-01', '9999-12-31', '24:00', '2027-02-30T00:00:00Z'],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59', '2027-01-14T23:59:60Z'],
  ...['1900-01-01T00:00:00Z', '2999-12-31T23:59:59.999Z'],
  ...['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-ffffffffffff'],
  ...[undefined, null, true, {}, [], ['a\0b'], [2 ** 31], DEEP_NESTING_MARKER],
];

export function serializeBody(body) {
  const nestedArrays = '['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH);
  return JSON.stringify(body)?.replaceAll(`"${DEEP_NESTING_MARKER}"`, nestedArrays);
}

/** Lists copies of `validInput` with each edge value in each field, and with random values in several. */
export function listBadVariants(validInput, randomVariantCount) {
  const fields = Object.keys(validInput);
  if (fields.length === 0) return [];

  const edgeOverrides = fields.flatMap((field) => EDGE_VALUES.map((value) => ({ [field]: value })));
  const randomOverrides = fc.sample(
    fc.dictionary(
      fc.constantFrom(...fields),
      fc.oneof(fc.constantFrom(...EDGE_VALUES), fc.jsonValue({ stringUnit: 'binary' })),
      { minKeys: 1, maxKeys: 3 },
    ),
    { seed: 1, numRuns: randomVariantCount },
  );
  return [...edgeOverrides, ...randomOverrides].map((values) => ({ ...validInput, ...values }));
}
