import { render, screen, userEvent } from '@testing-library/react-native'

import { CheckboxRow } from '@/components/list/CheckboxRow'
import { CheckCircle } from '@/components/list/CheckCircle'
import { ListRow } from '@/components/list/ListRow'
import { SwitchRow } from '@/components/list/SwitchRow'

it('labels a row with its title and subtitles', () => {
  render(<ListRow title="Passport" subtitle={['PDF', false, 'Verified']} onPress={jest.fn()} />)

  expect(screen.getByRole('button')).toHaveAccessibleName('Passport, PDF, Verified')
})

it("keeps a leading control outside the row's button", () => {
  const checkCircle = <CheckCircle label="Done" isChecked={false} onPress={jest.fn()} />
  render(<ListRow title="Book the surveyor" leadingControl={checkCircle} onPress={jest.fn()} />)

  expect(screen.getByRole('button')).not.toContainElement(screen.getByRole('checkbox'))
})

it.each([
  ['switch', SwitchRow],
  ['checkbox', CheckboxRow],
])('turns a checked %s row off', async (role, Row) => {
  const onChange = jest.fn()
  render(<Row title="Deadlines" value onChange={onChange} />)

  await userEvent.press(screen.getByRole(role, { name: 'Deadlines', checked: true }))

  expect(onChange).toHaveBeenCalledWith(false)
})
