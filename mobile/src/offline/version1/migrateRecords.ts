// Converts the records that 1.0.0 stored to the current API types. When a response gains a required
// field, its function here stops compiling until it supplies the value to show before a refetch.
import type { DocumentView, TaskView } from '@/offline/cache/types'
import type * as version1 from '@/offline/version1/records'
import type * as api from '@/types/api'
import { toSearchText } from '@/utils/search'

/** The saved session has no version, so `user` can be current: put new fields before the spread. */
export const migrateUser = (user: version1.User): api.User => ({
  acceptedLegalVersion: null,
  isEmailConfirmed: true,
  pendingEmail: null,
  ...user,
})

const migrateMember = (member: version1.Member): api.Member => ({
  ...member,
  invitedBy: null,
  isApproved: true,
})

/** An unneeded device alert before the first refetch is safer than a missing one. */
const migrateStage = (stage: version1.Stage): api.Stage => ({
  ...stage,
  involvement: 'Responsible',
  lastWorkingDayAlertAt: null,
})

export const migrateSettlement = (settlement: version1.Settlement): api.Settlement => ({
  ...settlement,
  holidayRegion: null,
  settledDate: null,
  permissions: { ...settlement.permissions, canCorrectSettledDate: false },
  stages: settlement.stages.map(migrateStage),
  members: settlement.members.map(migrateMember),
})

export const migrateDeadline = (deadline: version1.Deadline): api.Deadline => ({
  ...deadline,
  lastWorkingDayAlertAt: null,
})

export const migrateCard = (card: version1.SettlementSummary): api.SettlementSummary => ({
  ...card,
  searchText: toSearchText(card.address),
  houseNumber: null,
  buyerName: null,
  hasBlockedStage: card.currentStage?.status === 'Blocked',
  settledDate: null,
  holidayRegion: null,
  nextDeadline: card.nextDeadline && migrateDeadline(card.nextDeadline),
})

export const migrateScheduledAlert = (alert: version1.ScheduledAlert): api.ScheduledAlert => ({
  ...alert,
  deadlineCount: alert.deadlines.length,
  deadlines: alert.deadlines.map((deadline) => ({
    ...deadline,
    taskKind: null,
    involvement: 'Responsible',
  })),
})

/** Those who could delete a task, its creator and the owner, can still move it. */
export const migrateTask = ({ permissions, ...task }: version1.Task): TaskView => ({
  ...task,
  description: null,
  isPrivate: task.kind === 'DocumentRequest',
  vacantRole: null,
  seenAt: null,
  lastReminder: null,
  extensionRequest: null,
  lastComment: null,
  permissions: {
    ...permissions,
    canMove: permissions.canDelete,
    canComment: permissions.canComplete,
    canRemind: false,
    canRequestExtension: false,
  },
  lastWorkingDayAlertAt: null,
})

const getPersonalUploaderRoles = (type: api.DocumentType): api.Role[] => {
  if (type === 'Other') return ['Buyer']
  const isAlwaysPersonal = ['DepositProof', 'Identity', 'LoanOffer'].includes(type)
  return isAlwaysPersonal ? ['Buyer', 'Adviser', 'Lawyer', 'Agent'] : []
}

export const migrateDocument = ({ permissions, ...document }: version1.Document): DocumentView => ({
  ...document,
  isPersonal: getPersonalUploaderRoles(document.type).includes(document.uploaderRole),
  withheldFromIds: [],
  permissions: { ...permissions, canChangeType: false, canChangeVisibility: permissions.canEdit },
})

export const migrateDocumentTypeRule = (rule: version1.DocumentTypeRule): api.DocumentTypeRule => ({
  ...rule,
  personalUploaderRoles: getPersonalUploaderRoles(rule.type),
})

export const migrateQueryMessage = (message: version1.QueryMessage): api.QueryMessage => message

export const migratePropertyQuery = (query: version1.PropertyQuery): api.PropertyQuery => ({
  ...query,
  lastMessage: migrateQueryMessage(query.lastMessage),
})

export const migrateEvent = (event: version1.ActivityEvent): api.ActivityEvent => event

export const migrateNotification = (notification: version1.Notification): api.Notification => ({
  ...notification,
  isTitleInSummary: ['StageStarted', 'StageCompleted', 'StageBlocked', 'StageReopened'].includes(
    notification.type,
  ),
  taskKind: null,
  involvement: null,
})

export const migrateInvite = (invite: version1.Invite): api.Invite => ({
  ...invite,
  url: `keyday://join?code=${invite.code}`,
})

export const migrateConsent = (consent: version1.Consent): api.Consent => consent

export const migrateUnreadCount = (unreadCount: version1.UnreadCount): api.UnreadCount =>
  unreadCount
