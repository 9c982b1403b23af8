import type { EventType, Threshold } from '../schemas/activity.js'

/** Whether a notification waits for the hourly digest limit. */
type MailUrgency = 'Hourly' | 'Urgent' | 'UrgentIfMovedEarlier'

/** A deadline alert is listed by its threshold, and any other notification by its event type. */
const MAIL_URGENCIES: Record<Threshold | Exclude<EventType, 'DeadlineAlert'>, MailUrgency> = {
  LastWorkingDay: 'Hourly',
  Due48h: 'Hourly',
  Due24h: 'Urgent',
  Overdue: 'Urgent',
  SettlementCreated: 'Hourly',
  SettlementEdited: 'Hourly',
  SettlementRescheduled: 'UrgentIfMovedEarlier',
  SettlementCancelled: 'Hourly',
  SettlementReactivated: 'Hourly',
  SettlementSettled: 'Hourly',
  MemberInvited: 'Hourly',
  InviteCancelled: 'Hourly',
  MemberJoined: 'Hourly',
  MemberApprovalRequested: 'Hourly',
  MemberApproved: 'Hourly',
  MemberLeft: 'Hourly',
  MemberRevoked: 'Hourly',
  OwnershipTransferred: 'Hourly',
  StageStarted: 'Hourly',
  StageCompleted: 'Hourly',
  StageBlocked: 'Hourly',
  StageReopened: 'Hourly',
  StageMoved: 'UrgentIfMovedEarlier',
  StageNoteEdited: 'Hourly',
  TaskCreated: 'Hourly',
  TaskEdited: 'Hourly',
  TaskMoved: 'UrgentIfMovedEarlier',
  TaskReassigned: 'Hourly',
  TaskCompleted: 'Hourly',
  TaskReopened: 'Hourly',
  TaskDeleted: 'Hourly',
  DocumentRequested: 'Hourly',
  DocumentRequestFulfilled: 'Hourly',
  DocumentUploaded: 'Hourly',
  DocumentVersionUploaded: 'Hourly',
  DocumentVerified: 'Hourly',
  DocumentUpdateRequired: 'Hourly',
  DocumentEdited: 'Hourly',
  DocumentTypeChanged: 'Hourly',
  DocumentShared: 'Hourly',
  DocumentViewed: 'Hourly',
  DocumentDownloaded: 'Hourly',
  DocumentUploadCancelled: 'Hourly',
  DocumentDeleted: 'Hourly',
  QueryOpened: 'Hourly',
  QueryReplied: 'Hourly',
  QueryResolved: 'Hourly',
  QueryReopened: 'Hourly',
}

export const listNamesByUrgency = (urgency: MailUrgency): string[] =>
  Object.entries(MAIL_URGENCIES).flatMap(([name, value]) => (value === urgency ? name : []))
