import { emptyLog, listUnpresentedNotifications, recordPresented } from '@/alerts/presentationLog'

import { buildNotification, getTimeInHours } from '../../dev/server/builders'

const older = buildNotification({ createdAt: getTimeInHours(-2) })
const newer = buildNotification({ createdAt: getTimeInHours(-1) })

it('treats an older notification that commits late as new', () => {
  const log = recordPresented(emptyLog, [newer], false)

  expect(listUnpresentedNotifications(log, [newer, older])).toEqual([older])
})

it('does not treat a notification from beyond a full page as new', () => {
  const log = recordPresented(emptyLog, [newer], true)

  expect(listUnpresentedNotifications(log, [newer, older])).toEqual([])
})

it('keeps the 500 newest ids', () => {
  const fullLog = { ...emptyLog, ids: Array.from({ length: 500 }, (_, index) => `old-${index}`) }

  expect(recordPresented(fullLog, [newer], false).ids).toEqual([
    newer.id,
    ...fullLog.ids.slice(0, -1),
  ])
})
