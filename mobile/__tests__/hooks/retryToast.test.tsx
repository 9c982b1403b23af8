import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { navigationRef } from '@/navigation/rootNavigation'

import { fillField } from '../components/fillField'
import { pressButton } from '../components/pressButton'
import { actAndFlush } from '../support/actAndFlush'
import { navigateTo, renderApp } from '../support/renderApp'

const submitForm = () =>
  actAndFlush(() => fireEvent(screen.getByLabelText('Email'), 'submitEditing'))

const closeScreen = () => actAndFlush(() => navigationRef.goBack())

const queryRetryButton = () => screen.queryByRole('button', { name: 'Retry' })

const renderForm = async () => {
  const { server } = await renderApp({
    user: null,
    route: ['ForgotPassword', { email: 'first@example.com' }],
  })
  const listSentEmails = () =>
    server.listRequests('requestPasswordReset').map(({ body }) => body.email)

  return { server, listSentEmails }
}

const renderFailedForm = async () => {
  const form = await renderForm()
  form.server.timeOutNext('requestPasswordReset')
  await submitForm()
  await screen.findByRole('button', { name: 'Retry' })

  return form
}

it('retries with the values that the form holds now', async () => {
  const { listSentEmails } = await renderFailedForm()
  await fillField('Email', 'second@example.com')

  await pressButton('Retry')

  await waitFor(() => expect(listSentEmails()).toEqual(['first@example.com', 'second@example.com']))
})

it('validates the form again before a retry', async () => {
  const { listSentEmails } = await renderFailedForm()
  await fillField('Email', '')

  await pressButton('Retry')

  expect(await screen.findByText('Enter your email address')).toBeOnTheScreen()
  expect(listSentEmails()).toHaveLength(1)
})

it('hides Retry when the screen closes', async () => {
  await renderFailedForm()

  await closeScreen()

  expect(queryRetryButton()).toBeNull()
})

it('hides Retry when another screen covers the form', async () => {
  await renderFailedForm()

  await navigateTo('LegalHub')

  expect(queryRetryButton()).toBeNull()
})

it('hides Retry when the form is submitted again', async () => {
  const { server } = await renderFailedForm()
  server.deferNext('requestPasswordReset')

  await submitForm()

  expect(queryRetryButton()).toBeNull()
})

it('reports a failure without Retry once the screen has closed', async () => {
  const { server } = await renderForm()
  const response = server.deferNext('requestPasswordReset')
  server.handlers.requestPasswordReset = () => {
    throw new Error('Scripted failure')
  }
  await submitForm()
  await closeScreen()

  response.release()

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen()
  expect(queryRetryButton()).toBeNull()
})

it("sends one request when the keyboard's submit key is pressed twice", async () => {
  const { server, listSentEmails } = await renderForm()
  server.deferNext('requestPasswordReset')

  await submitForm()
  await submitForm()

  expect(listSentEmails()).toHaveLength(1)
})
