import { fireEvent, screen, userEvent } from '@testing-library/react-native'
import type { ReactElement } from 'react'
import { useForm, type Control } from 'react-hook-form'

import { Button } from '@/components/buttons/Button'
import { DateField } from '@/components/form/DateField'
import { PasswordField } from '@/components/form/PasswordField'
import { SelectField } from '@/components/form/SelectField'
import { TextField } from '@/components/form/TextField'
import { TimeField } from '@/components/form/TimeField'
import { buildTextRules } from '@/utils/validation'

import { pressButton } from './pressButton'
import { renderComponent } from './renderComponent'

type RenderField = (props: { control: Control<{ value: string }>; name: 'value' }) => ReactElement

const renderForm = (renderField: RenderField, defaultValue = '') => {
  const onSubmit = jest.fn()
  const Form = () => {
    const { control, handleSubmit } = useForm({ defaultValues: { value: defaultValue } })

    return (
      <>
        {renderField({ control, name: 'value' })}
        <Button label="Save" onPress={handleSubmit(({ value }) => onSubmit(value))} />
      </>
    )
  }

  return { ...renderComponent(<Form />), onSubmit }
}

it('keeps rejected text and shows its error', async () => {
  const rules = buildTextRules({ maxCharacters: 3 })
  renderForm((props) => <TextField {...props} label="Title" rules={rules} />)

  fireEvent.changeText(screen.getByLabelText('Title'), 'Survey')
  await pressButton('Save')

  expect(await screen.findByRole('alert')).toHaveTextContent('Use 3 characters or fewer')
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Survey')
})

it('counts code points towards the limit', () => {
  renderForm((props) => <TextField {...props} label="Note" maxCharacters={2000} />, '🏠🔑')

  expect(screen.getByText('2 / 2,000')).toBeOnTheScreen()
})

it('masks a password until the user reveals it', async () => {
  renderForm((props) => <PasswordField {...props} label="Password" />)
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true)

  await pressButton('Show password')

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false)
})

it('submits the option chosen in the sheet', async () => {
  const options = [{ value: 'LoanOffer', label: 'Loan offer' }]
  const { onSubmit } = renderForm((props) => (
    <SelectField {...props} label="Type" options={options} />
  ))

  await pressButton('Type')
  await userEvent.press(await screen.findByRole('radio', { name: 'Loan offer' }))
  await pressButton('Save')

  expect(onSubmit).toHaveBeenCalledWith('LoanOffer')
})

it.each([
  ['Date', DateField, '2027-02-10'],
  ['Time', TimeField, '23:30'],
])('submits the local value from the %s picker', async (label, Field, expected) => {
  const { datePicker, onSubmit } = renderForm((props) => <Field {...props} label={label} />)
  datePicker.queueDate(new Date(2027, 1, 10, 23, 30))

  await pressButton(label)
  await pressButton('Save')

  expect(onSubmit).toHaveBeenCalledWith(expected)
})

it('keeps the date when the picker is dismissed', async () => {
  const { onSubmit } = renderForm((props) => <DateField {...props} label="Date" />, '2027-02-10')

  await pressButton(/^Date/)
  await pressButton('Save')

  expect(onSubmit).toHaveBeenCalledWith('2027-02-10')
})
