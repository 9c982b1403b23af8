import type { Tone } from '@/config/theme'
import type { ActivityEvent, EventType } from '@/types/api'
import type { IconName } from '@/types/ui'
import { urgencyIcons, urgencyTones } from '@/utils/urgency'

export interface EventSymbol {
  icon: IconName
  tone: Tone
}

const overdueSymbol: EventSymbol = { icon: urgencyIcons.overdue, tone: urgencyTones.overdue }

const symbolsByType: Record<EventType, EventSymbol> = {
  DeadlineAlert: { icon: urgencyIcons.dueSoon, tone: urgencyTones.dueSoon },
  SettlementCreated: { icon: 'home', tone: 'primary' },
  SettlementEdited: { icon: 'edit', tone: 'neutral' },
  SettlementRescheduled: { icon: 'event-repeat', tone: 'warning' },
  SettlementCancelled: { icon: 'cancel', tone: 'danger' },
  SettlementReactivated: { icon: 'replay', tone: 'primary' },
  SettlementSettled: { icon: 'vpn-key', tone: 'success' },
  SettledDateCorrected: { icon: 'edit-calendar', tone: 'primary' },
  ChecklistAdded: { icon: 'checklist', tone: 'primary' },
  DeadlineCheckRequested: { icon: 'lock-clock', tone: 'warning' },
  TasksHandedOver: { icon: 'swap-horiz', tone: 'primary' },
  MemberInvited: { icon: 'mail', tone: 'violet' },
  InviteCancelled: { icon: 'unsubscribe', tone: 'neutral' },
  MemberJoined: { icon: 'person-add', tone: 'violet' },
  MemberApprovalRequested: { icon: 'lock-person', tone: 'warning' },
  MemberApproved: { icon: 'how-to-reg', tone: 'success' },
  MemberLeft: { icon: 'logout', tone: 'neutral' },
  MemberRevoked: { icon: 'person-remove', tone: 'neutral' },
  OwnershipTransferred: { icon: 'manage-accounts', tone: 'violet' },
  StageStarted: { icon: 'flag', tone: 'primary' },
  StageCompleted: { icon: 'flag', tone: 'success' },
  StageBlocked: { icon: 'block', tone: 'danger' },
  StageReopened: { icon: 'replay', tone: 'primary' },
  StageReset: { icon: 'undo', tone: 'neutral' },
  StageMoved: { icon: 'event-repeat', tone: 'primary' },
  StageNoteEdited: { icon: 'notes', tone: 'neutral' },
  TaskCreated: { icon: 'assignment-ind', tone: 'primary' },
  TaskEdited: { icon: 'edit', tone: 'neutral' },
  TaskMoved: { icon: 'event-repeat', tone: 'primary' },
  TaskReassigned: { icon: 'swap-horiz', tone: 'primary' },
  TaskReceived: { icon: 'assignment-ind', tone: 'primary' },
  TaskTakenOver: { icon: 'swap-horiz', tone: 'primary' },
  TaskCompleted: { icon: 'task-alt', tone: 'success' },
  TaskReopened: { icon: 'replay', tone: 'primary' },
  TaskDeleted: { icon: 'delete', tone: 'neutral' },
  TaskCommented: { icon: 'chat-bubble', tone: 'primary' },
  TaskReminded: { icon: 'notifications-active', tone: 'warning' },
  ExtensionRequested: { icon: 'more-time', tone: 'warning' },
  ExtensionAccepted: { icon: 'event-available', tone: 'success' },
  ExtensionDeclined: { icon: 'event-busy', tone: 'neutral' },
  DocumentRequested: { icon: 'upload-file', tone: 'primary' },
  DocumentRequestFulfilled: { icon: 'task-alt', tone: 'success' },
  DocumentUploaded: { icon: 'upload', tone: 'primary' },
  DocumentVersionUploaded: { icon: 'upload', tone: 'primary' },
  DocumentVerified: { icon: 'verified', tone: 'success' },
  DocumentUpdateRequired: { icon: 'error', tone: 'danger' },
  DocumentEdited: { icon: 'edit', tone: 'neutral' },
  DocumentViewed: { icon: 'visibility', tone: 'neutral' },
  DocumentTypeChanged: { icon: 'edit', tone: 'primary' },
  DocumentShared: { icon: 'folder-shared', tone: 'primary' },
  DocumentDownloaded: { icon: 'download', tone: 'neutral' },
  DocumentUploadCancelled: { icon: 'cancel', tone: 'neutral' },
  DocumentVersionDeleted: { icon: 'delete', tone: 'neutral' },
  DocumentDeleted: { icon: 'delete', tone: 'neutral' },
  QueryOpened: { icon: 'forum', tone: 'primary' },
  QueryEdited: { icon: 'edit', tone: 'neutral' },
  QueryReplied: { icon: 'forum', tone: 'primary' },
  QueryResolved: { icon: 'mark-chat-read', tone: 'success' },
  QueryReopened: { icon: 'replay', tone: 'primary' },
}

export const getEventSymbol = ({
  type,
  threshold,
}: Pick<ActivityEvent, 'type' | 'threshold'>): EventSymbol =>
  threshold === 'Overdue' ? overdueSymbol : symbolsByType[type]
