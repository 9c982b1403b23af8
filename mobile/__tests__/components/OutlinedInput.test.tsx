import { fireEvent, screen, userEvent } from '@testing-library/react-native'

import { OutlinedInput } from '@/components/form/OutlinedInput'
import { lightTheme, typography } from '@/config/theme'

import { renderComponent } from './renderComponent'

const getInput = () => screen.getByLabelText('Title')
const getLabel = () => screen.getByText('Title', { includeHiddenElements: true })

it('raises the label while the field has focus', () => {
  renderComponent(<OutlinedInput label="Title" value="" />)

  fireEvent(getInput(), 'focus')

  expect(getLabel()).toHaveStyle(typography.fieldLabel)
})

it.each([
  ['lowers the label of an empty field', '', typography.field],
  ['keeps the label of a filled field raised', 'Survey', typography.fieldLabel],
])('%s on blur', (_title, value, expectedStyle) => {
  renderComponent(<OutlinedInput label="Title" value={value} />)
  fireEvent(getInput(), 'focus')

  fireEvent(getInput(), 'blur')

  expect(getLabel()).toHaveStyle(expectedStyle)
})

it('colours the label of an invalid field', () => {
  renderComponent(<OutlinedInput label="Title" value="" error />)

  expect(getLabel()).toHaveStyle({ color: lightTheme.tones.danger.color })
})

it('exposes the label to screen readers only through the input', () => {
  renderComponent(<OutlinedInput label="Title" value="" />)

  expect(getInput()).toBeOnTheScreen()
  expect(screen.queryByText('Title')).toBeNull()
})

it('ignores typing while disabled', async () => {
  const onChangeText = jest.fn()
  renderComponent(<OutlinedInput label="Title" value="" onChangeText={onChangeText} disabled />)

  await userEvent.type(getInput(), 'Survey')

  expect(onChangeText).not.toHaveBeenCalled()
})
