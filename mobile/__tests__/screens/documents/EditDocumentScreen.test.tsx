import { act, screen, userEvent } from '@testing-library/react-native'

import { buildDocument } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { chooseType, getRoleSwitch } from './fixtures'
import { renderDocument } from './renderDocument'

const renderEditForm = async (document = buildDocument()) => {
  const app = await renderDocument(document)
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

it('keeps a switch, and sends only that, when the title changes behind the form', async () => {
  const { server } = await renderEditForm()
  await userEvent.press(getRoleSwitch('Adviser'))
  const document = Object.assign(server.records.documents[0], { title: 'December statement' })
  act(() => server.emitChange('Document', document))
  await screen.findByDisplayValue('December statement')

  await pressButton('Save changes')

  await screen.findByText('Document updated')
  expect(server.listRequests('updateDocument')[0].body).toEqual({ removedRoles: ['Adviser'] })
})

it('switches the Agent off when the type is corrected to a personal one', async () => {
  await renderEditForm(
    buildDocument({
      type: 'Contract',
      isPersonal: false,
      visibleRoles: ['Buyer', 'Lawyer', 'Agent'],
    }),
  )

  await chooseType('Identity')

  expect(getRoleSwitch('Agent')).not.toBeChecked()
})

it('locks the type of a reviewed document', async () => {
  const document = buildDocument()

  await renderEditForm({
    ...document,
    permissions: { ...document.permissions, canChangeType: false },
  })

  expect(screen.getByRole('button', { name: /^Type/ })).toBeDisabled()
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
  await userEvent.press(getRoleSwitch('Lawyer'))
  await pressButton('Save changes')
  await screen.findByRole('button', { name: 'Retry' })
  await userEvent.press(getRoleSwitch('Lawyer'))

  await pressButton('Retry')

  await screen.findByText('Document updated')
  expect(server.records.documents[0].visibleRoles).toEqual(['Buyer', 'Adviser'])
})

it('disables saving offline', async () => {
  const { setOnline } = await renderEditForm()

  await setOnline(false)

  expect(screen.getByRole('button', { name: 'Save changes' })).toBeDisabled()
})
