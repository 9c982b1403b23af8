import { screen, userEvent } from '@testing-library/react-native'

/** Replaces the text of the field labelled `label`. */
export const fillField = async (label: string | RegExp, text: string) =>
  userEvent.paste(await screen.findByLabelText(label), text)
