import { captureScreen, expect, registerAccount, test } from '../support'

test('legal hub and texts, signed out', async ({ openApp }) => {
  const page = await openApp()
  const legalButton = page.getByRole('button', { name: 'Legal hub' })
  await legalButton.click()
  await expect(page.getByText('Who runs Keyday')).toBeVisible()
  await captureScreen(page, 'legal-hub-signed-out')

  for (const textName of ['terms', 'cookie', 'privacy']) {
    await legalButton.click()
    await page.getByRole('button', { name: textName }).click()
    await expect(page.getByText('In short')).toBeVisible()
    await captureScreen(page, `legal-${textName}`)
  }

  await page.getByText('Your notifications:').scrollIntoViewIfNeeded()
  await captureScreen(page, 'legal-privacy-retention')
})

test('legal hub, signed in', async ({ openApp }) => {
  const page = await openApp(await registerAccount('Erin Byrne'))
  await page.getByRole('button', { name: 'Legal hub' }).click()
  await expect(page.getByRole('button', { name: /^Privacy centre/ })).toBeVisible()
  await captureScreen(page, 'legal-hub')
})
