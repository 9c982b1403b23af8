// The records that Keyday 1.0.0 stored on the device. These types are frozen: never edit them.

type Role = 'Buyer' | 'Adviser' | 'Lawyer' | 'Agent'
type RecordKind = 'Stage' | 'Task' | 'Document' | 'Query' | 'Member' | 'Settlement'
type Threshold = 'Due48h' | 'Due24h' | 'Overdue'
type TaskKind = 'General' | 'DocumentRequest' | 'Inspection'
type ReviewStatus = 'Verified' | 'RequiresUpdate'
type OptionalNotificationKind =
  'Deadline' | 'TaskUpdate' | 'DocumentRequest' | 'Approval' | 'StageChange' | 'Query'
type DocumentType =
  | 'DepositProof'
  | 'Identity'
  | 'LoanOffer'
  | 'TitleDeed'
  | 'Contract'
  | 'SettlementStatement'
  | 'Other'
type EventType =
  | 'DeadlineAlert'
  | 'InviteCancelled'
  | 'OwnershipTransferred'
  | `Settlement${'Created' | 'Edited' | 'Rescheduled' | 'Cancelled' | 'Reactivated' | 'Settled'}`
  | `Member${'Invited' | 'Joined' | 'Left' | 'Revoked'}`
  | `Stage${'Started' | 'Completed' | 'Blocked' | 'Reopened' | 'Moved' | 'NoteEdited'}`
  | `Task${'Created' | 'Edited' | 'Moved' | 'Reassigned' | 'Completed' | 'Reopened' | 'Deleted'}`
  | `Document${'Requested' | 'RequestFulfilled' | 'Uploaded' | 'VersionUploaded' | 'Verified'}`
  | `Document${'UpdateRequired' | 'Edited' | 'Downloaded' | 'Deleted'}`
  | `Query${'Opened' | 'Replied' | 'Resolved' | 'Reopened'}`

type Permissions<Action extends string> = Record<`can${Action}`, boolean>

export interface User {
  id: string
  displayName: string
  email: string
  createdAt: string
  pushOptIn: boolean
  emailOptIn: boolean
  notifPrefs: Record<OptionalNotificationKind, boolean>
}

interface Person {
  id: string
  displayName: string
  shortName: string
}

export interface Member extends Omit<Person, 'id'> {
  userId: string
  role: Role
  joinedAt: string
}

export interface Stage {
  id: string
  settlementId: string
  order: number
  key:
    | 'PreApproval'
    | 'OfferAccepted'
    | 'DepositPaid'
    | 'FinanceCleared'
    | 'TitleSearch'
    | 'ContractsSigned'
    | 'Inspection'
    | 'StatementIssued'
    | 'FundsReleased'
  label: string
  ownerRole: Role
  status: 'Pending' | 'InProgress' | 'Complete' | 'Blocked'
  blockedReason: string | null
  dueDate: string | null
  dueAt: string | null
  note: string
  completedAt: string | null
  completedBy: string | null
  linkedDocType: DocumentType | null
  editorIds: string[]
  schedulerIds: string[]
  permissions: Permissions<'Edit' | 'SetDueDate'>
}

interface SettlementFields {
  id: string
  ownerId: string
  address: string
  price: number | null
  currency: string
  targetDate: string
  timeZone: string
  status: 'Active' | 'Settled' | 'Cancelled'
  progress: number
  createdAt: string
  role: Role
}

export interface Settlement extends SettlementFields {
  cancellationReason: string | null
  stages: Stage[]
  members: Member[]
  permissions: Permissions<'Edit' | 'Cancel' | 'Reactivate' | 'Reschedule'> &
    Permissions<'Invite' | 'Revoke' | 'TransferOwnership' | 'Leave'> &
    Permissions<'CreateTask' | 'CreateInspection' | 'RequestDocument'> &
    Permissions<'UploadDocument' | 'OpenQuery'>
}

export interface SettlementSummary extends SettlementFields {
  currentStage: Pick<Stage, 'order' | 'label' | 'status'> | null
  nextDeadline: Deadline | null
  unreadCount: number
}

export interface Deadline {
  id: string
  kind: 'Task' | 'Stage' | 'Settlement'
  settlementId: string
  settlementAddress: string
  title: string
  dueAt: string
  dueDate: string | null
  stageOrder: number | null
  taskKind: TaskKind | null
  assignee: Person | null
}

export interface ScheduledDeadline extends Pick<
  Deadline,
  'id' | 'kind' | 'settlementId' | 'title' | 'dueAt'
> {
  threshold: Threshold
}

export interface ScheduledAlert {
  sendAt: string
  deadlines: ScheduledDeadline[]
}

export interface Task {
  id: string
  settlementId: string
  title: string
  kind: TaskKind
  assigneeId: string
  assignee: Person
  creator: Person
  dueAt: string
  location: string | null
  done: boolean
  doneAt: string | null
  linkedDocType: DocumentType | null
  visibleRoles: Role[]
  createdAt: string
  permissions: Permissions<'Complete' | 'Edit' | 'Reassign' | 'Delete'>
  /** Only in a task's own cache entry. */
  reminders?: { threshold: Threshold; scheduledAt: string; sentAt: string | null }[]
}

interface DocumentFile {
  version: number
  fileName: string
  sizeBytes: number
  mimeType: string
  createdAt: string
}

interface DocumentReview {
  version: number
  status: ReviewStatus
  comment: string | null
  reviewer: Person
  createdAt: string
}

export interface Document extends DocumentFile {
  id: string
  settlementId: string
  type: DocumentType
  title: string
  uploaderId: string
  uploaderRole: Role
  visibleRoles: Role[]
  status: 'UnderReview' | ReviewStatus
  reviewComment: string | null
  verifierIds: string[]
  updatedAt: string
  permissions: Permissions<'Review' | 'UploadVersion' | 'Edit' | 'Delete'>
  /** Only in a document's own cache entry, like `reviews`. */
  versions?: (DocumentFile & { uploader: Person })[]
  reviews?: DocumentReview[]
}

export interface DocumentTypeRule {
  type: DocumentType
  defaultVisibleRoles: Role[]
  verifierRoles: Role[]
}

export interface QueryMessage {
  id: string
  queryId: string
  authorId: string
  author: Person
  body: string
  createdAt: string
}

export interface PropertyQuery {
  id: string
  settlementId: string
  title: string
  authorId: string
  author: Person
  resolved: boolean
  createdAt: string
  lastMessage: QueryMessage
  hasUnread: boolean
  permissions: Permissions<'Reply' | 'Resolve'>
}

export interface ActivityEvent {
  id: string
  settlementId: string
  kind: RecordKind
  refId: string
  type: EventType
  actorId: string | null
  actor: Person | null
  summary: string
  title: string | null
  note: string | null
  dueChange:
    | { unit: 'time'; from: string; to: string }
    | { unit: 'date'; from: string | null; to: string | null }
    | null
  threshold: Threshold | null
  dueAt: string | null
  createdAt: string
}

export interface Notification extends Omit<ActivityEvent, 'kind'> {
  kind: OptionalNotificationKind | 'Critical'
  refKind: RecordKind
  settlementAddress: string
  resolution: 'Done' | 'Moved' | 'Deleted' | 'Reassigned' | 'Cancelled' | null
  readAt: string | null
}

export interface Invite {
  code: string
  settlementId: string
  role: Role
  expiresAt: string
}

export interface Consent {
  kind: 'Terms' | 'PrivacyNotice' | 'DeviceAlerts'
  version: string
  acceptedAt: string
  withdrawnAt: string | null
}

export interface UnreadCount {
  count: number
}
