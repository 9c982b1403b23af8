import { createAccount } from '../support/accounts.js'
import { sendRequest } from '../support/openApi.js'
import { createPopulatedSettlement } from '../support/populatedSettlement.js'
import {
  accountOperations,
  createValidInput,
  inviteCodeOperations,
  memberOperations,
} from '../support/validInputs.js'

// The other contract tests vary these inputs. These prove that the variation causes each refusal.

it.each([...accountOperations, ...memberOperations])(
  '$operationId accepts its valid input from the owner',
  async (operation) => {
    const records = await createPopulatedSettlement(await createAccount())
    const input = await createValidInput(operation, records)

    const response = await sendRequest(operation, input, records.owner)

    expect(response.error).toBe(false)
  },
)

it.each(inviteCodeOperations)('$operationId accepts an open code', async (operation) => {
  const records = await createPopulatedSettlement(await createAccount())
  const input = await createValidInput(operation, records)

  const response = await sendRequest(operation, input, await createAccount())

  expect(response.error).toBe(false)
})
