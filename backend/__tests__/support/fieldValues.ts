import { resolveSchema, type InputLocation, type JsonSchema } from './openApi.js'

const MAX_UUID = 'ffffffff-ffff-4fff-bfff-ffffffffffff'

const VALUES_BY_TYPE = {
  string: 'text',
  number: 1.5,
  boolean: true,
  null: null,
  array: [],
  object: {},
}
const UNSTORABLE_TEXTS = ['before\0after', 'before\ud800after']
const INVALID_INTEGERS = [-1, 1.5, 2 ** 53, 1e308]
const PATTERN_MISMATCHES = ['not valid', '-1', '9'.repeat(19), `${'9'.repeat(17)}_${MAX_UUID}`]
const IMPOSSIBLE_DATES = ['2027-02-29', '2027-13-01', '0000-01-01', '9999-12-31', '+275760-09-13']

const INVALID_VALUES_BY_FORMAT: Record<string, string[]> = {
  date: IMPOSSIBLE_DATES,
  'date-time': [
    ...IMPOSSIBLE_DATES.map((date) => `${date}T12:00:00Z`),
    '2027-03-01T25:00:00Z',
    '2027-03-01T12:00:00+99:99',
    '2027-03-01T12:00:00',
  ],
}

const BOUNDARY_VALUES_BY_FORMAT: Record<string, string[]> = {
  date: ['2000-01-01', '2099-12-31'],
  'date-time': ['2000-01-01T00:00:00-23:59', '2099-12-31T23:59:59.999999999Z'],
  uuid: ['00000000-0000-0000-0000-000000000000', MAX_UUID],
}
const BOUNDARY_CURSORS = ['0', '9'.repeat(18), `0_${MAX_UUID}`, `${'9'.repeat(13)}_${MAX_UUID}`]

/** Merges the alternatives of a nullable schema. */
const flattenSchema = (schema: JsonSchema): JsonSchema & { types: unknown[] } => {
  const alternatives = (schema.anyOf ?? [schema]).map(resolveSchema)
  return Object.assign({}, ...alternatives, { types: alternatives.flatMap(({ type }) => type) })
}

const isNumeric = (types: unknown[]) => types.includes('integer') || types.includes('number')

const listInvalidTexts = ({ format = '', pattern, maxLength, enum: options }: JsonSchema) => [
  ...UNSTORABLE_TEXTS,
  'x'.repeat((maxLength ?? 3000) + 1),
  ...(format || pattern || options ? PATTERN_MISMATCHES : []),
  ...(INVALID_VALUES_BY_FORMAT[format] ?? []),
]

const listInvalidJsonValues = (fieldSchema: JsonSchema): unknown[] => {
  const { types, items, properties = {}, ...schema } = flattenSchema(fieldSchema)
  return [
    ...Object.entries(VALUES_BY_TYPE)
      .filter(([type]) => !types.includes(type))
      .map(([, value]) => value),
    ...(types.includes('string') ? listInvalidTexts(schema) : []),
    ...(isNumeric(types) ? INVALID_INTEGERS : []),
    ...(items ? listInvalidJsonValues(items).map((item) => [item]) : []),
    ...Object.entries(properties).flatMap(([name, property]) =>
      listInvalidJsonValues(property).map((value) => ({ [name]: value })),
    ),
  ]
}

/** Values that a field must refuse, of those that `location` can carry. */
export const listInvalidValues = (schema: JsonSchema, location: InputLocation) => {
  const values = listInvalidJsonValues(schema)
  if (location === 'json') return values

  const texts = values
    .flat()
    .filter((value) => typeof value === 'string' || isNumeric([schema.type]))
    .map(String)
    .filter((text) => !/\p{Cs}/u.test(text))
  if (location === 'header') return texts.filter((text) => !text.includes('\0'))

  const repeatedValue = ['1', '2']
  return location === 'path' ? texts : [...texts, repeatedValue]
}

/** Values at the edge of what `schema` allows, which reach the controller and PostgreSQL. */
export const listBoundaryValues = (fieldSchema: JsonSchema): unknown[] => {
  const { types, format = '', pattern, maxLength, maximum, items } = flattenSchema(fieldSchema)
  return [
    ...(BOUNDARY_VALUES_BY_FORMAT[format] ?? []),
    ...(pattern ? [...BOUNDARY_CURSORS, 'XXX'] : []),
    ...(maxLength ? ['🏠'.repeat(maxLength), `'"\\%_{}$1%{name}\\u0000`, ' '] : []),
    ...(isNumeric(types) ? [0, maximum ?? 2 ** 31 - 1] : []),
    ...(items ? [[], listBoundaryValues(items)] : []),
  ]
}
