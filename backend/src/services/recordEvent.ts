import { insertEvent, insertHistoryEvents, type HistoryEvent } from '../models/events.js'
import { saveNotificationsRead } from '../models/notifications.js'
import { getMemberIds } from '../rules/access.js'
import type { NotificationKind } from '../schemas/notifications.js'
import type { SettlementScope } from './settlementScope.js'

export interface EventInput extends HistoryEvent {
  /** Null for an event that the server raises. Defaults to the scope's user. */
  actorId?: null
  /** `recipientIds` defaults to every member. */
  notify?: { kind: NotificationKind; recipientIds?: string[] }
}

/** What varies between the events of one record. */
export type RecordEventInput = Omit<EventInput, 'refKind' | 'refId'>

/** Never notifies the actor, a former member, or a member who cannot see the record. */
export const recordEvent = (
  scope: SettlementScope,
  { notify, ...event }: EventInput,
): Promise<void> => {
  scope.changedKinds.add(event.refKind)
  return insertEvent(scope.transaction, {
    actorId: scope.userId,
    ...event,
    settlementId: scope.settlement.id,
    createdAt: scope.now,
    notification: notify && {
      kind: notify.kind,
      recipientIds: getMemberIds(scope)
        .filter((memberId) => memberId !== scope.userId)
        .filter((memberId) => !notify.recipientIds || notify.recipientIds.includes(memberId)),
    },
  })
}

/**
 * Adds each event to its record's history alone. The caller records one Settlement or Member event
 * for the whole change, which reaches the feed and the open apps, and syncs the alerts.
 */
export const recordHistoryEvents = (
  { transaction, settlement, userId, now }: SettlementScope,
  events: HistoryEvent[],
): Promise<void> =>
  insertHistoryEvents(
    transaction,
    { settlementId: settlement.id, actorId: userId, createdAt: now },
    events,
  )

export const recordSettlementEvent = (
  scope: SettlementScope,
  event: RecordEventInput,
): Promise<void> =>
  recordEvent(scope, { ...event, refKind: 'Settlement', refId: scope.settlement.id })

export const recordMemberEvent = (scope: SettlementScope, event: RecordEventInput): Promise<void> =>
  recordEvent(scope, { ...event, refKind: 'Member', refId: scope.settlement.id })

/** Marks the actor's notifications about the record `refId` read. */
export const markRecordRead = (
  { transaction, userId, now }: SettlementScope,
  refId: string,
): Promise<void> => saveNotificationsRead(transaction, userId, { refId }, now)
