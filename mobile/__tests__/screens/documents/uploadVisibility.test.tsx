import { screen, userEvent } from '@testing-library/react-native'

import { agent, buildSettlement } from '../../../dev/server/builders'
import { chooseType, getRoleSwitch } from './fixtures'
import { renderUpload } from './renderUpload'

it('narrows the visibility when the type changes to a more private one', async () => {
  await renderUpload()
  await chooseType('Contract')

  await chooseType('Proof of deposit')

  expect(
    screen.getByRole('switch', { name: 'Adviser, Tom Keane verifies this document' }),
  ).toBeChecked()
  expect(getRoleSwitch('Lawyer')).not.toBeChecked()
  expect(getRoleSwitch('Agent')).not.toBeChecked()
})

it('keeps a role switched off when the same type is chosen again', async () => {
  await renderUpload()
  await chooseType('Contract')
  await userEvent.press(getRoleSwitch('Agent'))

  await chooseType('Contract')

  expect(getRoleSwitch('Agent')).not.toBeChecked()
})

it('locks the Buyer and the uploader’s own role', async () => {
  await renderUpload({ user: agent, settlements: [buildSettlement({ role: 'Agent' })] })

  await chooseType('Proof of deposit')

  expect(screen.getAllByText(/Always included/)).toHaveLength(2)
  expect(screen.queryByRole('switch', { name: /^(Buyer|Agent)/ })).not.toBeOnTheScreen()
})

it('warns when the verifying role is switched off', async () => {
  await renderUpload()
  await chooseType('Proof of deposit')

  await userEvent.press(getRoleSwitch('Adviser'))

  expect(screen.getByText('No one can verify this yet')).toBeOnTheScreen()
})
