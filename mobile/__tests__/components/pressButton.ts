import { screen, userEvent } from '@testing-library/react-native'

export const pressButton = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }))
