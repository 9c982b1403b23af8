import { act, screen, userEvent } from '@testing-library/react-native'

import { agent, toPerson } from '../../../dev/server/builders'
import type { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { pressButton } from '../../components/pressButton'
import { buildRequest, chooseType, getRoleSwitch } from './fixtures'
import { fillUploadForm, renderUpload } from './renderUpload'

const request = buildRequest()

/** Resolves with the fields that the server received. */
const submitUpload = async (server: InMemoryServer) => {
  await pressButton('Upload document')
  await screen.findByText('Document uploaded')
  return server.listRequests('uploadDocument')[0].body
}

it('sends the type and id of the request that opened the form', async () => {
  const { server } = await renderUpload({ tasks: [request] }, { requestId: request.id })

  await pressButton('Choose file')

  expect(await submitUpload(server)).toMatchObject({ type: 'DepositProof', requestId: request.id })
})

it('fills in the type when the request loads after the form', async () => {
  const { server } = await renderUpload({}, { requestId: request.id })
  await screen.findByRole('button', { name: 'Type' })

  server.records.tasks.push(request)
  act(() => server.emitChange('Task', request))

  expect(await screen.findByRole('button', { name: 'Type, Proof of deposit' })).toBeOnTheScreen()
})

it('offers only the user’s own requests of the chosen type', async () => {
  const otherType = buildRequest({ linkedDocType: 'Identity' })
  const otherAssignee = buildRequest({ assignee: toPerson(agent) })
  await renderUpload({ tasks: [request, otherType, otherAssignee] })

  await chooseType('Proof of deposit')

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(1)
})

it('completes the request that the user ticks', async () => {
  const { server } = await renderUpload({ tasks: [request] })
  await fillUploadForm()

  await userEvent.press(screen.getByRole('checkbox', { name: /^Send your bank statement/ }))

  expect(await submitUpload(server)).toMatchObject({ requestId: request.id })
})

it('leaves the request open when the type is changed', async () => {
  const { server } = await renderUpload({ tasks: [request] }, { requestId: request.id })
  await pressButton('Choose file')

  await chooseType('Identity')

  expect(await submitUpload(server)).not.toHaveProperty('requestId')
})

it('warns about a requester outside the default visibility without adding them', async () => {
  const agentRequest = buildRequest({ creator: toPerson(agent) })

  await renderUpload({ tasks: [agentRequest] }, { requestId: agentRequest.id })

  expect(await screen.findByText('Jack asked for this but won’t see it')).toBeOnTheScreen()
  expect(getRoleSwitch('Agent')).not.toBeChecked()
})

it('shares with the requester’s role from the warning', async () => {
  const agentRequest = buildRequest({ creator: toPerson(agent) })
  await renderUpload({ tasks: [agentRequest] }, { requestId: agentRequest.id })

  await pressButton('Share with the Agent')

  expect(getRoleSwitch('Agent')).toBeChecked()
  expect(screen.queryByText(/won’t see it/)).not.toBeOnTheScreen()
})
