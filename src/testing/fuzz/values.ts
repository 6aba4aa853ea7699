import fc from 'fast-check'

/** The part of JSON Schema that the OpenAPI document uses. */
interface Schema {
  type?: string
  format?: string
  enum?: Array<unknown>
  examples?: Array<unknown>
  anyOf?: Array<Schema>
  oneOf?: Array<Schema>
  items?: Schema
  properties?: Record<string, Schema>
  required?: Array<string>
  minimum?: number
  maximum?: number
  maxLength?: number
}

const AWKWARD_TEXT = [
  ...['', ' ', '\0', '\ud800', '\r\n', '%', '_', '\\', "'", '"', '{}', '[]'],
  ...['İı', '😀', '=1+1', '../..', '__proto__', 'constructor', 'null', 'NaN'],
  ...['-1', '0', '1e400', '2147483648', '999999999999.99', '-999999999999.99'],
  ...['0000-01', '1900-01', '2199-12', '2027-13', '0000-00-00', '2027-02-30'],
  ...[
    '1900-01-01',
    '2199-12-31',
    '2199-12-31T23:59:59-23:59',
    'a'.repeat(9000),
  ],
]

/** Wrong for nearly any field. */
export const awkward = fc.oneof(
  { weight: 4, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  {
    weight: 1,
    arbitrary: fc.constantFrom(null, undefined, 2 ** 31, 1e21, -1, 0.5),
  },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2 }) },
)

const date = fc.oneof(
  fc.date({
    min: new Date('1900'),
    max: new Date('2200'),
    noInvalidDate: true,
  }),
  fc
    .integer({ min: -400, max: 400 })
    .map((days) => new Date(Date.UTC(2027, 0, days))),
)
const isoText = (length: number): fc.Arbitrary<string> =>
  date.map((value) => value.toISOString().slice(0, length))

/** A cursor is a list of sort keys, so these reach past its decoding. */
const cursor = (ids: Array<string>): fc.Arbitrary<string> =>
  fc
    .tuple(
      fc.array(fc.oneof(awkward, isoText(24), fc.integer()), { maxLength: 2 }),
      fc.constantFrom(...ids),
    )
    .map(([keys, id]) =>
      Buffer.from(JSON.stringify([...keys, id])).toString('base64url'),
    )

function text(schema: Schema, ids: Array<string>): fc.Arbitrary<unknown> {
  if (schema.format === 'uuid') return fc.constantFrom(...ids)
  if (schema.format === 'date') return isoText(10)
  if (schema.format === 'date-time') return isoText(24)
  if (schema.format === 'email') return fc.emailAddress()
  return fc.oneof(
    fc.string({ unit: 'binary', maxLength: schema.maxLength }),
    fc.constantFrom(
      'ş'.repeat(schema.maxLength ?? 1),
      ...AWKWARD_TEXT,
      ...(schema.examples ?? []),
    ),
    isoText(7),
    cursor(ids),
  )
}

/** Values that fit the schema, or nearly. Ids are drawn from real rows of every kind. */
export function fitting(
  schema: Schema,
  ids: Array<string>,
): fc.Arbitrary<unknown> {
  const choices = schema.anyOf ?? schema.oneOf
  if (choices) return fc.oneof(...choices.map((one) => fitting(one, ids)))
  if (schema.enum) return fc.constantFrom(...schema.enum)
  switch (schema.type) {
    case 'object': {
      const members = Object.entries(schema.properties ?? {}).map(
        ([name, member]) => [name, fitting(member, ids)] as const,
      )
      return fc.record(Object.fromEntries(members), {
        requiredKeys: schema.required ?? [],
      })
    }
    case 'array':
      return fc.array(fitting(schema.items ?? {}, ids), { maxLength: 4 })
    case 'integer':
    case 'number': {
      const { minimum: min = -1e15, maximum: max = 1e15 } = schema
      return fc.oneof(
        fc.constantFrom(min, max),
        fc.integer({ min: Math.ceil(min), max: Math.floor(max) }),
      )
    }
    case 'boolean':
      return fc.boolean()
    case 'null':
      return fc.constant(null)
    default:
      return text(schema, ids)
  }
}
