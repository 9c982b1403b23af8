import { screen, userEvent } from '@testing-library/react-native'

import { adviser, agent, buildSettlement } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { chooseType, getRoleSwitch } from './fixtures'
import { renderUpload } from './renderUpload'

it('narrows the visibility when the type changes to a more private one', async () => {
  await renderUpload()
  await chooseType('Contract')

  await chooseType('Proof of deposit')

  expect(screen.getByRole('switch', { name: 'Adviser, Tom Keane verifies it' })).toBeChecked()
  expect(getRoleSwitch('Lawyer')).not.toBeChecked()
  expect(getRoleSwitch('Agent')).not.toBeChecked()
})

it.each(['Contract', 'Title deed'])(
  'keeps a role switched off when %s is chosen next',
  async (label) => {
    const { server } = await renderUpload()
    await pressButton('Choose file')
    await chooseType('Contract')
    await userEvent.press(getRoleSwitch('Agent'))

    await chooseType(label)
    await pressButton('Upload document')

    await screen.findByText('Document uploaded')
    expect(server.records.documents[0].visibleRoles).toEqual(['Buyer', 'Lawyer'])
  },
)

describe('the Agent on a personal document', () => {
  it.each([
    ['Share', true],
    ['Cancel', false],
  ])('after the Buyer answers %s has checked=%s', async (answer, checked) => {
    await renderUpload()
    await chooseType('Identity')
    await userEvent.press(getRoleSwitch('Agent'))

    await pressButton(answer)

    expect(await screen.findByRole('switch', { name: /^Agent/, checked })).toBeOnTheScreen()
  })

  it('is off although it was switched on for another type', async () => {
    await renderUpload()
    await chooseType('Contract')
    await userEvent.press(getRoleSwitch('Agent'))
    await userEvent.press(getRoleSwitch('Agent'))

    await chooseType('Identity')

    expect(getRoleSwitch('Agent')).not.toBeChecked()
  })

  it('has no switch for an Adviser', async () => {
    await renderUpload({ user: adviser, settlements: [buildSettlement({ role: 'Adviser' })] })

    await chooseType('Identity')

    expect(screen.getByText(/Only the Buyer can add the Agent/)).toBeOnTheScreen()
    expect(screen.queryByRole('switch', { name: /^Agent/ })).not.toBeOnTheScreen()
  })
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
