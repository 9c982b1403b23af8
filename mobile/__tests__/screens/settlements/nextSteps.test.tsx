import { screen, userEvent } from '@testing-library/react-native'

import {
  buildDocument,
  buildPropertyQuery,
  buildTask,
  buildTaskPermissions,
  buyer,
  getTimeInHours,
  lawyer,
  toPerson,
} from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { getCurrentRoute } from '../../support/renderApp'
import { renderSettlementRoute } from './renderSettlementRoute'

const lawyerQuery = buildPropertyQuery({ title: 'Any gifts?', author: toPerson(lawyer) })
const overdueRequest = buildTask({
  title: 'Send your payslip',
  description: 'December’s',
  kind: 'DocumentRequest',
  linkedDocType: 'Other',
  dueAt: getTimeInHours(-16),
  permissions: buildTaskPermissions({ canMove: false, canRequestExtension: true }),
})

const findNextStep = () => screen.findByRole('button', { name: /^Your next step/ })

it('leads with the user’s most urgent task and its instructions', async () => {
  const lawyerTask = buildTask({ assignee: toPerson(lawyer), dueAt: getTimeInHours(-40) })
  const tasks = [lawyerTask, overdueRequest, buildTask()]
  await renderSettlementRoute('Settlement', {}, { tasks, propertyQueries: [lawyerQuery] })

  expect(await findNextStep()).toHaveAccessibleName(
    'Your next step, Send your payslip, Overdue by 16 hours, Tom: “December’s”',
  )
})

it('starts the upload for a document request', async () => {
  await renderSettlementRoute('Settlement', {}, { tasks: [overdueRequest] })

  await pressButton(/^Upload/)

  expect(getCurrentRoute()?.params).toMatchObject({ requestId: overdueRequest.id })
})

it('lets the assignee ask for more time', async () => {
  await renderSettlementRoute('Settlement', {}, { tasks: [overdueRequest] })

  await pressButton('Need more time')

  expect(await screen.findByRole('button', { name: 'Ask for more time' })).toBeOnTheScreen()
})

it('asks for a later date when the task has just moved past the requested one', async () => {
  const { server } = await renderSettlementRoute('Settlement', {}, { tasks: [overdueRequest] })
  const fieldErrors = [{ field: 'dueAt', message: 'must be later' }]
  server.refuseNext('requestExtension', 400, { code: 'INVALID_INPUT', message: '', fieldErrors })
  await pressButton('Need more time')
  await userEvent.press(await screen.findByRole('radio', { name: 'Next week' }))
  await userEvent.paste(screen.getByLabelText('Reason'), 'Away')

  await pressButton('Ask for more time')

  expect(await screen.findByText('Choose a later date than the current one')).toBeOnTheScreen()
})

it('puts a query to answer before a task that is not due soon', async () => {
  const records = { tasks: [buildTask()], propertyQueries: [lawyerQuery] }
  await renderSettlementRoute('Settlement', {}, records)

  await pressButton('Answer')

  expect(getCurrentRoute()?.params).toMatchObject({ queryId: lawyerQuery.id })
})

it('lists every step under See all', async () => {
  const document = buildDocument()
  document.permissions.canReview = true
  const extensionRequest = { dueAt: getTimeInHours(200), reason: 'In court' }
  const tasks = [overdueRequest, buildTask({ assignee: toPerson(lawyer), extensionRequest })]
  await renderSettlementRoute('Settlement', {}, { tasks, documents: [document] })

  await pressButton('See all 3')

  expect(await screen.findByRole('button', { name: /^Savings statement, To review/ })).toBeVisible()
  expect(
    screen.getByRole('button', { name: /More time requested, Priya: “In court”/ }),
  ).toBeVisible()
})

it('leads with the current stage when that is the user’s', async () => {
  const stages = { PreApproval: { involvement: 'Responsible' as const } }
  await renderSettlementRoute('Settlement', { role: 'Adviser', stages })

  expect(await findNextStep()).toHaveAccessibleName(/Pre-approval, Your turn, It’s your turn to/)
})

it('says why a professional has the stage of a vacant role', async () => {
  const stages = { PreApproval: { involvement: 'Responsible' as const } }
  await renderSettlementRoute('Settlement', { role: 'Lawyer', stages })

  expect(await findNextStep()).toHaveAccessibleName(/Your turn, No adviser has joined, so you/)
})

it('shows the instructions of the user’s own task without quoting them', async () => {
  const tasks = [buildTask({ description: 'Call the broker', creator: toPerson(buyer) })]
  await renderSettlementRoute('Settlement', {}, { tasks })

  expect(await findNextStep()).toHaveAccessibleName(/, Call the broker$/)
})

it('counts a task held for a vacant role only once it is due soon', async () => {
  const tasks = [24, 240].map((hourCount) =>
    buildTask({ vacantRole: 'Lawyer', dueAt: getTimeInHours(hourCount) }),
  )
  await renderSettlementRoute('Settlement', {}, { tasks })

  expect(await findNextStep()).toHaveAccessibleName(/Due in 24 hours, .*Lawyer/)
  expect(screen.queryByRole('button', { name: /^See all/ })).not.toBeOnTheScreen()
})

it('says so when nothing needs the user', async () => {
  await renderSettlementRoute('Settlement', {}, { propertyQueries: [buildPropertyQuery()] })

  expect(await screen.findByText('Nobody is waiting on you')).toBeOnTheScreen()
})

it('names a blocked stage that is not the current one, and the reason', async () => {
  const stages = { TitleSearch: { status: 'Blocked' as const, blockedReason: 'No map' } }
  await renderSettlementRoute('Settlement', { stages })

  const name = 'Title search is blocked: No map'
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen()
})
