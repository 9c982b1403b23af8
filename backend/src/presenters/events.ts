import { events, headlines } from '../lang/en/events.js'
import { translate, type TranslationKey } from '../lang/i18n.js'
import type { EventRow } from '../models/events.js'
import type { NotificationRow } from '../models/notifications.js'
import type { ActivityEvent, EventType } from '../schemas/activity.js'
import type { Notification } from '../schemas/notifications.js'
import { presentPerson } from './people.js'
import { getStageLabel } from './stages.js'

const getAlertKey = ({ threshold, details }: EventRow): TranslationKey =>
  threshold === 'Overdue' && details.taskKind === 'Inspection'
    ? 'alerts.inspectionOverdue'
    : `alerts.${threshold ?? 'Overdue'}`

const hasDepartureSummary = (type: EventType): type is keyof typeof events.departure =>
  type in events.departure

const getSummaryKey = (event: EventRow): TranslationKey => {
  const { type, details } = event
  if (type === 'DeadlineAlert') return getAlertKey(event)
  if (details.isCorrection) return 'events.correctedChecklist'
  if (details.isUnshared) return 'events.unsharedUpload'
  if (details.isCausedByDeparture && details.taskKind && details.taskKind !== 'DocumentRequest')
    return 'events.privateTaskDeleted'
  if (details.isCausedByDeparture && hasDepartureSummary(type)) return `events.departure.${type}`
  return `events.${type}`
}

const hasHeadline = (type: EventType): type is keyof typeof headlines => type in headlines

/** The subject of a document event is the Buyer, whom a "to review" headline does not address. */
const getHeadlineKey = (event: EventRow, viewerId: string): TranslationKey => {
  const isDocumentSubject = event.refKind === 'Document' && event.subjectId === viewerId
  return hasHeadline(event.type) && !isDocumentSubject
    ? `headlines.${event.type}`
    : getSummaryKey(event)
}

const getActorName = (
  { actorId, actorName, namesakeIds }: EventRow,
  viewerId: string,
): string | null => {
  if (actorId === viewerId) return translate('labels.youAsActor')
  return actorId && presentPerson(actorId, actorName, namesakeIds).shortName
}

const getSubjectName = (event: EventRow, viewerId: string): string | null => {
  const { actorId, subjectId, subjectName, details } = event
  if (!subjectId) return null
  if (details.vacantRole) {
    return translate('labels.vacantRole', { role: translate(`labels.roles.${details.vacantRole}`) })
  }

  // The wording of a change that a departure causes does not name the actor.
  if (subjectId === actorId && !details.isCausedByDeparture) {
    return translate(subjectId === viewerId ? 'labels.yourself' : 'labels.themselves')
  }
  if (subjectId === viewerId) return translate('labels.youAsSubject')
  return presentPerson(subjectId, subjectName, event.namesakeIds).shortName
}

const getTitle = ({ type, details }: EventRow): string | null => {
  if (details.stageKey) return getStageLabel(details.stageKey)
  return details.title ?? (type === 'DeadlineAlert' ? translate('labels.settlementDate') : null)
}

/** Words the event for `viewerId`, with the names that its people have now. */
const describeEvent = (
  event: EventRow,
  viewerId: string,
  summaryKey: TranslationKey,
): Omit<ActivityEvent, 'kind'> => {
  const { role, documentType, version, note, dueChange } = event.details
  const title = getTitle(event)

  return {
    id: event.id,
    settlementId: event.settlementId,
    refId: event.refId,
    type: event.type,
    actorId: event.actorId,
    threshold: event.threshold,
    dueAt: event.dueAt,
    createdAt: event.createdAt,
    actor: event.actorId ? presentPerson(event.actorId, event.actorName, event.namesakeIds) : null,
    summary: translate(summaryKey, {
      actor: getActorName(event, viewerId),
      subject: getSubjectName(event, viewerId),
      stage: title,
      role: role && translate(`labels.roles.${role}`),
      documentType: documentType && translate(`labels.documentTypes.${documentType}`),
      version,
    }),
    title,
    note: note || null,
    dueChange: dueChange ?? null,
  }
}

// These run for every row, and in Node 20 a spread followed by new keys is slower than Object.assign.

export const presentEvent = (event: EventRow, viewerId: string): ActivityEvent =>
  Object.assign(describeEvent(event, viewerId, getSummaryKey(event)), {
    kind: event.refKind,
    isHistoryOnly: event.details.isHistoryOnly,
  })

export const presentNotification = (row: NotificationRow, viewerId: string): Notification =>
  Object.assign(describeEvent(row, viewerId, getHeadlineKey(row, viewerId)), {
    kind: row.kind,
    refKind: row.refKind,
    settlementAddress: row.settlementAddress,
    isTitleInSummary: row.refKind === 'Stage' && hasHeadline(row.type),
    taskKind: row.details.taskKind ?? null,
    resolution: row.resolution,
    involvement: row.involvement,
    readAt: row.readAt,
  })
