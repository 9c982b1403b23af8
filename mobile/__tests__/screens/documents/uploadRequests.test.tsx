import { act, screen, userEvent } from '@testing-library/react-native'

import { agent, buildDocument, lawyer, toPerson } from '../../../dev/server/builders'
import type { InMemoryServer } from '../../../dev/server/InMemoryServer'
import { pressButton } from '../../components/pressButton'
import { advanceClock } from '../../support/deviceState'
import { renderApp } from '../../support/renderApp'
import { buildRequest, chooseType, getRoleSwitch } from './fixtures'
import { fillUploadForm, renderUpload } from './renderUpload'

const request = buildRequest()

/** Resolves with the fields that the server received. */
const submitUpload = async (server: InMemoryServer) => {
  await pressButton(/^Send to/)
  await screen.findByText('Document uploaded')
  return server.listRequests('uploadDocument')[0].body
}

it('sends the type, title and id of the request that opened the form', async () => {
  const { server } = await renderUpload({ tasks: [request] }, { requestId: request.id })

  await pressButton('Choose file')

  expect(await submitUpload(server)).toMatchObject({
    type: 'DepositProof',
    title: request.title,
    requestId: request.id,
  })
})

it('fills in the form when the request loads after the form', async () => {
  const { server } = await renderUpload({}, { requestId: request.id })
  await screen.findByRole('button', { name: 'Type' })

  server.records.tasks.push(request)
  act(() => server.emitChange('Task', request))

  expect(await screen.findByRole('button', { name: 'Send to Tom' })).toBeOnTheScreen()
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

it('locks the type while a request is ticked', async () => {
  await renderUpload({ tasks: [request] })
  await chooseType('Proof of deposit')

  await userEvent.press(screen.getByRole('checkbox', { name: /^Send your bank statement/ }))

  expect(screen.getByRole('button', { name: /^Type/ })).toBeDisabled()
})

it('includes the Lawyer who asked, and names them first on the button', async () => {
  const lawyerRequest = buildRequest({ creator: toPerson(lawyer) })
  const { server } = await renderUpload({ tasks: [lawyerRequest] }, { requestId: lawyerRequest.id })

  await pressButton('Choose file')

  expect(screen.getByRole('button', { name: 'Send to Priya and Tom' })).toBeOnTheScreen()
  expect(await submitUpload(server)).toMatchObject({ visibleRoles: ['Buyer', 'Adviser', 'Lawyer'] })
})

it('says so on the button when nobody else will get the document', async () => {
  await renderUpload({ tasks: [request] }, { requestId: request.id })

  await userEvent.press(await screen.findByRole('switch', { name: /^Adviser/ }))

  expect(screen.getByRole('button', { name: 'Upload without sharing' })).toBeOnTheScreen()
})

it('stays a new version when the update request closes behind the form', async () => {
  const document = buildDocument({ status: 'RequiresUpdate', reviewComment: 'Page 2 is missing' })
  const updateRequest = buildRequest({ documentId: document.id })
  const { server } = await renderUpload(
    { tasks: [updateRequest], documents: [document] },
    { requestId: updateRequest.id },
  )
  await screen.findByText('Page 2 is missing')

  server.records.tasks = []
  act(() => server.emitChange('Task', updateRequest))
  await pressButton('Choose file')
  await pressButton('Send to Tom')

  expect(await screen.findByText('Version 2 uploaded')).toBeOnTheScreen()
})

it('does not cancel an unconfirmed upload when its reviewer asks for an update', async () => {
  const { server } = await renderUpload({ tasks: [request] }, { requestId: request.id })
  server.deferNextResponse('uploadDocument')
  await pressButton('Choose file')
  await pressButton(/^Send to/)
  await advanceClock(100)
  const [document] = server.records.documents

  document.status = 'RequiresUpdate'
  server.records.tasks = [{ ...request, documentId: document.id }]
  act(() => server.emitChange('Settlement', { id: request.settlementId }))
  await advanceClock(2000)

  expect(server.listRequests('cancelUpload')).toEqual([])
})

it('opens the document of a completed request', async () => {
  const document = buildDocument()
  const { id: taskId, settlementId } = request
  await renderApp({
    tasks: [{ ...request, done: true, doneAt: document.createdAt, documentId: document.id }],
    documents: [document],
    route: ['TaskDetail', { settlementId, taskId }],
  })

  await pressButton(/^Savings statement/)

  expect(await screen.findByRole('heading', { name: 'Savings statement' })).toBeOnTheScreen()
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
  await pressButton('Share')

  expect(getRoleSwitch('Agent')).toBeChecked()
  expect(screen.queryByText(/won’t see it/)).not.toBeOnTheScreen()
})
