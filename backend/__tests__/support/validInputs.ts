import { createSecretToken, hashToken } from '../../src/auth/secrets.js'
import { insertResetToken } from '../../src/models/resetTokens.js'
import { createAccount, createEmail, PASSWORD, type Account } from './accounts.js'
import { buildItem, CONTRACT_DATE } from './checklists.js'
import { getTimeInHours } from './clock.js'
import { operations, type Operation, type OperationInput } from './openApi.js'
import { CONFIDENTIAL_TEXT, type PopulatedSettlement } from './populatedSettlement.js'
import { database } from './testServer.js'

type InputFactories<Source> = Record<
  string,
  (source: Source) => OperationInput | Promise<OperationInput>
>

const text = `${CONFIDENTIAL_TEXT} change`

const checklistItems = [buildItem({ title: text })]

const createEmptyInput = () => ({})
const createRecordInput = ({ id }: { id: string }, json?: OperationInput['json']) => ({
  path: { id },
  json,
})
const createListInput = ({ settlement }: PopulatedSettlement) => ({
  query: { settlementId: settlement.id },
})
const createInviteInput = ({ invite }: PopulatedSettlement) => ({ path: { code: invite.code } })

/** The operations that name no existing settlement record. */
const ACCOUNT_INPUTS: InputFactories<Account> = {
  registerUser: () => ({
    json: { email: createEmail(), password: PASSWORD, displayName: 'Priya Nair' },
  }),
  logIn: ({ email }) => ({ json: { email, password: PASSWORD } }),
  refreshSession: ({ refreshToken }) => ({ json: { refreshToken } }),
  logOut: createEmptyInput,
  requestPasswordReset: ({ email }) => ({ json: { email } }),
  confirmPasswordReset: async ({ id }) => {
    const token = createSecretToken()
    await insertResetToken(database.system, hashToken(token), id, getTimeInHours(1))
    return { json: { token, password: PASSWORD } }
  },
  getUser: createEmptyInput,
  updateUser: () => ({ json: { displayName: 'Priya Nair' } }),
  deleteAccount: () => ({ json: { password: PASSWORD } }),
  changePassword: () => ({ json: { currentPassword: PASSWORD, newPassword: PASSWORD } }),
  changeEmail: () => ({ json: { email: createEmail(), password: PASSWORD } }),
  cancelEmailChange: createEmptyInput,
  resendEmailConfirmation: createEmptyInput,
  confirmEmail: () => ({ json: { code: '12345678' } }),
  listConsents: createEmptyInput,
  acceptLegalTexts: () => ({ json: { legalVersion: '2027-01-08' } }),
  exportUserData: createEmptyInput,
  previewAccountDeletion: createEmptyInput,
  listFormerUploads: createEmptyInput,
  deleteFormerUpload: () => createRecordInput({ id: crypto.randomUUID() }),
  listSettlements: createEmptyInput,
  listSettlementVersions: ({ id }) => ({ query: { ids: id } }),
  listDeadlines: createEmptyInput,
  getDeadlineCounts: createEmptyInput,
  listPendingItems: () => ({ query: { kind: 'Query' } }),
  remindOverdueTasks: createEmptyInput,
  listScheduledAlerts: createEmptyInput,
  listChecklists: () => ({ query: { role: 'Lawyer' } }),
  saveChecklist: () => ({ json: { name: 'Purchase', items: [buildItem()] } }),
  deleteChecklist: () => createRecordInput({ id: crypto.randomUUID() }),
  listHolidayRegions: createEmptyInput,
  listHolidays: () => ({ query: { region: 'IE', year: '2027' } }),
  listNotifications: createEmptyInput,
  getUnreadCount: createEmptyInput,
  markNotificationsRead: () => ({ json: { all: true } }),
  listDocumentTypes: createEmptyInput,
  checkHealth: createEmptyInput,
  checkJobHealth: createEmptyInput,
}

const SETTLEMENT_INPUTS: InputFactories<PopulatedSettlement> = {
  // A repeated id returns the existing record, so each create reuses one.
  createSettlement: ({ settlement }) => ({
    json: { id: settlement.id, address: text, targetDate: '2027-10-29' },
  }),
  getSettlement: ({ settlement }) => createRecordInput(settlement),
  updateSettlement: ({ settlement }) => createRecordInput(settlement, { address: text }),
  cancelSettlement: ({ settlement }) => createRecordInput(settlement, { reason: text }),
  reactivateSettlement: ({ settlement }) => createRecordInput(settlement),
  previewReschedule: ({ settlement }) => ({
    path: { id: settlement.id },
    query: { targetDate: '2027-10-29' },
  }),
  rescheduleSettlement: ({ settlement, task }) =>
    createRecordInput(settlement, {
      targetDate: '2027-10-29',
      reason: text,
      deadlineIds: [task.id],
    }),
  removeMember: ({ settlement, buyer }) => ({ path: { id: settlement.id, userId: buyer.id } }),
  approveMember: ({ settlement, owner }) => ({ path: { id: settlement.id, userId: owner.id } }),
  takeOverTasks: async ({ settlement: { id, role } }) => {
    const { id: userId } = await createAccount()
    await database.system.execute(
      'INSERT INTO memberships (settlement_id, user_id, role, joined_at) VALUES ($1, $2, $3, now())',
      [id, userId, role],
    )
    return { path: { id, userId } }
  },
  transferOwnership: ({ settlement, buyer }) => createRecordInput(settlement, { userId: buyer.id }),
  listInvites: createListInput,
  createInvite: ({ settlement }) => ({ json: { settlementId: settlement.id, role: 'Adviser' } }),
  previewInvite: createInviteInput,
  cancelInvite: createInviteInput,
  joinSettlement: createInviteInput,
  updateStage: ({ stage }) => createRecordInput(stage, { note: text }),
  listTasks: createListInput,
  createTask: ({ task: { id, settlementId, assigneeId, dueAt } }) => ({
    json: { id, settlementId, assigneeId, dueAt, title: text },
  }),
  getTask: ({ task }) => createRecordInput(task),
  updateTask: ({ task }) => createRecordInput(task, { title: text }),
  deleteTask: ({ task }) => createRecordInput(task),
  listTaskComments: ({ task }) => createRecordInput(task),
  createTaskComment: ({ task }) => createRecordInput(task, { id: task.id, body: text }),
  markTaskSeen: ({ task }) => createRecordInput(task, { dueAt: task.dueAt }),
  remindTask: ({ buyerTask }) => createRecordInput(buyerTask),
  // Neither the owner nor a task's creator has anyone to ask.
  requestExtension: async ({ settlement, buyer, task }) => {
    await database.system.execute(
      `WITH task AS (UPDATE tasks SET creator_id = $1 WHERE id = $2)
       UPDATE settlements SET owner_id = $1 WHERE id = $3`,
      [buyer.id, task.id, settlement.id],
    )
    return createRecordInput(task, { dueAt: getTimeInHours(96), reason: text })
  },
  acceptExtension: ({ task }) => createRecordInput(task, { dueAt: task.dueAt }),
  declineExtension: ({ task }) => createRecordInput(task),
  previewReminders: ({ task: { id, settlementId, assigneeId, dueAt } }) => ({
    path: { id: settlementId },
    query: { taskId: id, assigneeId, dueAt },
  }),
  previewChecklist: ({ settlement }) =>
    createRecordInput(settlement, { contractDate: CONTRACT_DATE, items: checklistItems }),
  addChecklist: ({ settlement }) =>
    createRecordInput(settlement, {
      id: settlement.id,
      contractDate: CONTRACT_DATE,
      items: checklistItems,
    }),
  listActivity: createListInput,
  getRecordSnapshot: ({ settlement, task }) => ({ path: { id: settlement.id, refId: task.id } }),
  listDocuments: createListInput,
  uploadDocument: ({ settlement, document }) => ({
    path: { id: settlement.id },
    multipart: { id: document.id, type: 'Contract', title: text },
  }),
  getDocument: ({ document }) => createRecordInput(document),
  updateDocument: ({ document }) => createRecordInput(document, { title: text }),
  deleteDocument: ({ document }) => createRecordInput(document),
  downloadDocument: ({ document }) => createRecordInput(document),
  getFileInfo: ({ document }) => createRecordInput(document),
  cancelUpload: ({ settlement, document }) => ({
    path: { id: settlement.id, uploadId: document.id },
  }),
  uploadDocumentVersion: ({ document }) => ({
    path: { id: document.id },
    multipart: { fileName: `${text}.pdf` },
  }),
  reviewDocument: ({ document }) =>
    createRecordInput(document, { version: 1, status: 'RequiresUpdate', comment: text }),
  listPropertyQueries: createListInput,
  createPropertyQuery: ({ propertyQuery: { id, settlementId } }) => ({
    json: { id, settlementId, title: text, body: text },
  }),
  getPropertyQuery: ({ propertyQuery }) => createRecordInput(propertyQuery),
  setPropertyQueryResolved: ({ propertyQuery }) =>
    createRecordInput(propertyQuery, { resolved: true }),
  listQueryMessages: ({ propertyQuery }) => createRecordInput(propertyQuery),
  createQueryMessage: ({ propertyQuery }) =>
    createRecordInput(propertyQuery, { id: propertyQuery.lastMessage.id, body: text }),
}

export const accountOperations = operations.filter(
  ({ operationId }) => operationId in ACCOUNT_INPUTS,
)

/** The operations whose only authority is an invite code. */
export const inviteCodeOperations = operations.filter(({ operationId }) =>
  ['previewInvite', 'joinSettlement'].includes(operationId),
)

/** A new operation is in this list by default. */
export const memberOperations = operations.filter(
  (operation) => ![...accountOperations, ...inviteCodeOperations].includes(operation),
)

/** Input that succeeds for a permitted caller. Throws for an operation that has none. */
export const createValidInput = async (
  { operationId }: Operation,
  records: PopulatedSettlement,
  account = records.owner,
) => {
  const input = ACCOUNT_INPUTS[operationId]?.(account) ?? SETTLEMENT_INPUTS[operationId]?.(records)
  if (!input) throw new Error(`Add operationId ${operationId} to support/validInputs.ts`)
  return input
}
