import { act, screen, waitFor } from '@testing-library/react-native'
import { useForm } from 'react-hook-form'

import { useCreateSettlement } from '@/hooks/useSettlementMutations'
import { createFieldErrorHandler } from '@/utils/fieldErrors'

import { pressButton } from '../components/pressButton'
import { renderDataHook } from '../support/renderDataHook'

const values = { address: '8 Mill Lane, Naas', targetDate: '2030-03-01' }

const renderForm = async () => {
  const onSuccess = jest.fn()
  const useSettlementForm = () => {
    const form = useForm({ defaultValues: values })
    const onError = createFieldErrorHandler(form, { RATE_LIMITED: 'targetDate' })
    return { errors: form.formState.errors, ...useCreateSettlement({ onSuccess, onError }) }
  }
  const app = await renderDataHook(useSettlementForm, { settlements: [] })

  return { ...app, onSuccess, submitForm: () => act(() => app.getResult().submit(values)) }
}

it('shows the retry toast when a save times out, and finishes the save on Retry', async () => {
  const app = await renderForm()
  app.server.timeOutNext('createSettlement')
  await app.submitForm()
  await screen.findByText('This is taking too long')

  await pressButton('Retry')

  await waitFor(() => expect(app.onSuccess).toHaveBeenCalledTimes(1))
})

it('creates one record when a form is resubmitted after a lost response', async () => {
  const app = await renderForm()
  app.server.loseNextResponse('createSettlement')
  await app.submitForm()

  await app.submitForm()

  expect(app.server.records.settlements).toHaveLength(1)
})

it("puts the server's field error beside its field, without a toast", async () => {
  const app = await renderForm()
  const fieldErrors = [{ field: 'address', message: 'must not be empty' }]
  app.server.refuseNext('createSettlement', 400, {
    code: 'INVALID_INPUT',
    message: 'Invalid input',
    fieldErrors,
  })

  await app.submitForm()

  expect(app.getResult().errors.address?.message).toBe('Must not be empty')
  expect(screen.queryByText('Invalid input')).toBeNull()
})

it('puts the message of a mapped error code beside its field', async () => {
  const app = await renderForm()
  app.server.refuseNext('createSettlement', 429, {
    code: 'RATE_LIMITED',
    message: 'Too many attempts',
  })

  await app.submitForm()

  expect(app.getResult().errors.targetDate?.message).toBe('Too many attempts')
})

it('shows a toast without Retry when the refused field is not in the form', async () => {
  const app = await renderForm()
  const fieldErrors = [{ field: 'timeZone', message: 'is unknown' }]
  app.server.refuseNext('createSettlement', 400, {
    code: 'INVALID_INPUT',
    message: 'Unknown time zone',
    fieldErrors,
  })

  await app.submitForm()

  expect(await screen.findByText('Unknown time zone')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull()
})
