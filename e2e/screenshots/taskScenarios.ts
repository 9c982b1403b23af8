import type { NotificationPage, Task, UpdateTaskBody } from '@/types/api'

import {
  addProfessionals,
  createPurchase,
  createTask,
  expect,
  getDateInDays,
  getTimestampInHours,
  requestDocument,
  sendRequest,
  updateStages,
  type Account,
} from '../support'
import { LONG_TITLE, markAllRead } from './documentScenarios'
import { LONG_ADDRESS } from './settlementScenarios'

export const updateTask = (member: Account, task: Task, body: UpdateTaskBody) =>
  sendRequest(member, 'PATCH', `/tasks/${task.id}`, body)

/** Waits for the server's alert job, which would otherwise raise a toast during a capture. */
export const waitForDeadlineAlert = (member: Account, task: Task) =>
  expect
    .poll(async () => {
      const page = await sendRequest<NotificationPage>(
        member,
        'GET',
        '/notifications?kind=Deadline',
      )
      return page.items.map(({ refId }) => refId)
    })
    .toContain(task.id)

/** Creates a purchase with four members, tasks of each kind and urgency, and nothing unread. */
export const createBusyPurchase = async () => {
  const purchase = await createPurchase()
  const { buyer, settlement } = purchase
  await updateStages(purchase, { DepositPaid: { dueDate: getDateInDays(4) } })
  const { adviser, lawyer, agent } = await addProfessionals(purchase)

  await requestDocument(adviser, settlement, buyer, {
    title: 'Send your latest payslip',
    linkedDocType: 'Other',
    dueAt: getTimestampInHours(-16),
  })
  await createTask(buyer, settlement, {
    title: 'Confirm the valuation',
    assigneeId: adviser.id,
    dueAt: getTimestampInHours(46),
  })
  await createTask(lawyer, settlement, {
    title: 'Read the draft contract',
    assigneeId: buyer.id,
    dueAt: `${getDateInDays(12)}T17:00:00Z`,
  })
  await createTask(agent, settlement, {
    title: 'Final inspection',
    kind: 'Inspection',
    location: 'Meet at the side gate',
    dueAt: `${getDateInDays(33)}T11:00:00Z`,
  })
  const insuranceTask = await createTask(adviser, settlement, {
    assigneeId: buyer.id,
    dueAt: getTimestampInHours(95),
  })
  await updateTask(adviser, insuranceTask, { dueAt: getTimestampInHours(23) })

  await waitForDeadlineAlert(buyer, insuranceTask)
  await markAllRead(buyer, adviser, lawyer, agent)
  return { ...purchase, adviser, lawyer, agent, insuranceTask }
}

/** Creates a purchase whose address, member name, task title and location are all long. */
export const createLongTextPurchase = async () => {
  const purchase = await createPurchase({ address: LONG_ADDRESS })
  const { buyer, settlement } = purchase
  const { agent } = await addProfessionals(purchase)
  await sendRequest(agent, 'PATCH', '/me', {
    displayName: 'Maximiliana Fitzwilliam-Featherstonehaugh de la Cruz',
  })
  const task = await createTask(agent, settlement, {
    title: LONG_TITLE,
    kind: 'Inspection',
    location: 'Ring the bell of the caretaker’s lodge, then take the second lift to the top floor.',
    assigneeId: buyer.id,
    dueAt: getTimestampInHours(30),
  })

  await waitForDeadlineAlert(buyer, task)
  await markAllRead(buyer)
  return purchase
}
