import { screen, userEvent } from '@testing-library/react-native'

export const selectRadio = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('radio', { name }))

export const pressCheckbox = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('checkbox', { name }))
