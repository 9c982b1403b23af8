import { screen } from '@testing-library/react-native'

import { createId } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { renderApp } from '../../support/renderApp'

const upload = {
  id: createId(),
  title: 'Passport',
  fileName: 'passport.jpg',
  versionCount: 1,
  uploadedAt: '2026-12-03T10:00:00.000Z',
}

it('opens from the Privacy centre', async () => {
  await renderApp({ formerUploads: [upload], route: ['PrivacyCentre'] })

  await pressButton(/^Earlier uploads/)

  expect(await screen.findByText('Passport')).toBeOnTheScreen()
})

it('names an upload without a title by its file', async () => {
  await renderApp({ formerUploads: [{ ...upload, title: null }], route: ['FormerUploads'] })

  expect(await screen.findByRole('button', { name: 'Delete passport.jpg' })).toBeOnTheScreen()
})

it('deletes an upload after a confirmation', async () => {
  const { server } = await renderApp({ formerUploads: [upload], route: ['FormerUploads'] })

  await pressButton('Delete Passport')
  await pressButton('Delete')

  expect(await screen.findByText('No earlier uploads')).toBeOnTheScreen()
  expect(server.records.formerUploads).toEqual([])
})
