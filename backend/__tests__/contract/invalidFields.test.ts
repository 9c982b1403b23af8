import { randomUUID } from 'node:crypto'

import { createAccount } from '../support/accounts.js'
import { listBoundaryValues, listInvalidValues } from '../support/fieldValues.js'
import { getBodySchema, listFields, operations, sendRequest } from '../support/openApi.js'
import {
  createPopulatedSettlement,
  type PopulatedSettlement,
} from '../support/populatedSettlement.js'
import { createValidInput } from '../support/validInputs.js'

const fields = operations.flatMap((operation) =>
  listFields(operation).map((field) => ({ ...field, operation })),
)
type Field = (typeof fields)[number]

/** Sends the operation's valid input with one field replaced by `value`. */
const sendFieldValue = async (
  { operation, location, name }: Field,
  value: unknown,
  records: PopulatedSettlement,
) => {
  const input = await createValidInput(operation, records)
  const body = input.json ?? input.multipart
  // With a repeated id, a create would return before it stores the value.
  if (body?.id) body.id = randomUUID()

  input[location] = { ...input[location], [name]: value }
  return sendRequest(operation, input, records.owner)
}

describe('an invalid field', () => {
  const requiredFields = fields.filter(({ operation, location, name }) =>
    location === 'json' ? getBodySchema(operation, location)?.required?.includes(name) : false,
  )
  let records: PopulatedSettlement

  const expectFieldError = async (field: Field, value: unknown) => {
    const { status, body } = await sendFieldValue(field, value, records)

    expect({ value, status, message: body.message }).toEqual({
      value,
      status: 400,
      message: expect.stringMatching(`^${field.name}[.:]`),
    })
  }

  beforeAll(async () => {
    records = await createPopulatedSettlement(await createAccount())
  })

  it.each(fields)('is named by $operation.operationId: $name in $location', async (field) => {
    expect.hasAssertions()
    for (const value of listInvalidValues(field.schema, field.location)) {
      await expectFieldError(field, value)
    }
  })

  it.each(requiredFields)('is named by $operation.operationId: missing $name', (field) =>
    expectFieldError(field, undefined),
  )
})

describe('a boundary value', () => {
  const boundedFields = fields.filter(
    ({ location, schema }) => location !== 'header' && listBoundaryValues(schema).length > 0,
  )

  it.each(boundedFields)(
    'causes no server error in $operation.operationId: $name in $location',
    async (field) => {
      const records = await createPopulatedSettlement(await createAccount())

      for (const value of listBoundaryValues(field.schema)) {
        const { serverError } = await sendFieldValue(field, value, records)

        expect({ value, serverError }).toEqual({ value, serverError: false })
      }
    },
  )
})
