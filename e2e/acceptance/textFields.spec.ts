import { expect, test } from '../support'

// Playwright counts a covered element as visible, so only pixels show that the text can be read.
test('paints the text that is typed into a field', async ({ openApp }) => {
  const field = (await openApp()).getByRole('textbox', { name: 'Email' })
  await field.fill('erin@example.com')
  const firstImage = await field.screenshot()

  await field.fill('tom@example.com')

  expect((await field.screenshot()).equals(firstImage)).toBe(false)
})
