import { screen, userEvent } from '@testing-library/react-native'

import { buildDocument } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getRoleSwitch } from './fixtures'
import { renderDocument } from './renderDocument'

const renderEditForm = async () => {
  const app = await renderDocument(buildDocument())
  await pressButton('Edit title and visibility')
  await screen.findByText('Who can see this')
  return app
}

it('shows the new title and visibility after saving', async () => {
  await renderEditForm()
  await userEvent.paste(screen.getByLabelText('Title'), 'December statement')
  await userEvent.press(getRoleSwitch('Lawyer'))

  await pressButton('Save changes')

  expect(await screen.findByRole('heading', { name: 'December statement' })).toBeOnTheScreen()
  expect(screen.getByText('Visible to Buyer, Adviser and Lawyer')).toBeOnTheScreen()
})

it('refuses a title over 200 characters', async () => {
  await renderEditForm()
  await userEvent.paste(screen.getByLabelText('Title'), 'a'.repeat(201))

  await pressButton('Save changes')

  expect(await screen.findByText('Use 200 characters or fewer')).toBeOnTheScreen()
})

it('retries a failed save with the visibility that is now on screen', async () => {
  const { server } = await renderEditForm()
  server.timeOutNext('updateDocument')
  await userEvent.press(getRoleSwitch('Agent'))
  await pressButton('Save changes')
  await screen.findByRole('button', { name: 'Retry' })
  await userEvent.press(getRoleSwitch('Agent'))

  await pressButton('Retry')

  await screen.findByText('Document updated')
  expect(server.records.documents[0].visibleRoles).toEqual(['Buyer', 'Adviser'])
})

it('disables saving offline', async () => {
  const { setOnline } = await renderEditForm()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled()
})
