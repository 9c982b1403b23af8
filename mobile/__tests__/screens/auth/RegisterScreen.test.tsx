import { screen } from '@testing-library/react-native'

import { LEGAL_VERSION } from '@/config/legal'

import { fillField } from '../../components/fillField'
import { pressButton } from '../../components/pressButton'
import { pressCheckbox } from '../../components/selectionControls'
import { renderApp } from '../../support/renderApp'

const TERMS_LABEL = 'I accept the terms'
const PRIVACY_LABEL = 'I’ve read the privacy notice'

const renderCompletedForm = async () => {
  const app = await renderApp({ user: null, route: ['Register'] })
  await fillField('Your name', 'Aoife Walsh')
  await fillField('Email', 'aoife@example.com')
  await fillField('Password', 'blue door garden')
  await pressCheckbox(TERMS_LABEL)
  await pressCheckbox(PRIVACY_LABEL)
  return app
}

it('registers with the version of the bundled legal texts, and signs in', async () => {
  const { server } = await renderCompletedForm()

  await pressButton('Create account')

  expect(await screen.findByRole('button', { name: 'Account' })).toBeOnTheScreen()
  expect(server.listRequests('registerUser')[0].body).toEqual({
    submissionId: expect.any(String),
    revision: 1,
    displayName: 'Aoife Walsh',
    email: 'aoife@example.com',
    password: 'blue door garden',
    legalVersion: LEGAL_VERSION,
  })
})

it('starts with both consents unchecked', async () => {
  await renderApp({ user: null, route: ['Register'] })

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(2)
})

it.each([
  [TERMS_LABEL, 'Accept the terms of use to continue'],
  [PRIVACY_LABEL, 'Confirm that you’ve read the privacy notice'],
])('sends nothing while "%s" is unchecked', async (label, expectedError) => {
  const { server } = await renderCompletedForm()
  await pressCheckbox(label)

  await pressButton('Create account')

  expect(await screen.findByRole('alert', { name: expectedError })).toBeOnTheScreen()
  expect(server.listRequests('registerUser')).toEqual([])
})

it('shows that the email is taken', async () => {
  const { server } = await renderCompletedForm()
  const message = 'An account with this email already exists.'
  server.refuseNext('registerUser', 409, { code: 'EMAIL_TAKEN', message })

  await pressButton('Create account')

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen()
})

it('keeps the input while a legal text is open', async () => {
  await renderCompletedForm()
  await pressButton('Read Privacy notice')
  await screen.findByRole('heading', { name: 'Privacy notice' })

  await pressButton('Back')

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Aoife Walsh')
})

it('asks before discarding the input', async () => {
  await renderCompletedForm()

  await pressButton('Back')

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen()
})
