import type { Invite, Settlement, SettlementSummary } from '@/types/api'

import { buildInvite, buildSettlement, createId, toMember, toPerson } from '../builders'
import type { Records } from '../records'
import { HttpError, type HandlerContext, type Handlers } from '../types'
import { listDeadlines } from './deadlineHandlers'
import {
  getOwnSettlement,
  getRow,
  listOwnSettlements,
  listSettlementRows,
  paginateRows,
  toSinglePage,
} from './lookups'

const toSearchText = (text: string): string =>
  text.normalize('NFD').toLowerCase().replace(/\W/g, '')

export const toSummary = (context: HandlerContext, settlement: Settlement): SettlementSummary => {
  const { stages, members, permissions, cancellationReason, ...fields } = settlement
  const isInSettlement = (row: { settlementId: string }): boolean => row.settlementId === fields.id
  const currentStage = stages.find(({ status }) => status !== 'Complete')
  const buyerName = members.find(({ role }) => role === 'Buyer')?.displayName ?? null

  return {
    ...fields,
    currentStage: currentStage
      ? { order: currentStage.order, label: currentStage.label, status: currentStage.status }
      : null,
    searchText: `${toSearchText(fields.address)} ${toSearchText(buyerName ?? '')}`,
    houseNumber: /^\d+/.exec(fields.address)?.[0] ?? null,
    buyerName,
    hasBlockedStage: stages.some(({ status }) => status === 'Blocked'),
    nextDeadline: listDeadlines(context).find(isInSettlement) ?? null,
    unreadCount: context.records.notifications.filter((row) => isInSettlement(row) && !row.readAt)
      .length,
  }
}

const patchSettlement = (
  context: HandlerContext,
  id: string,
  patch: Partial<Settlement>,
): Settlement => Object.assign(getOwnSettlement(context, id), patch)

const getInvite = ({ invites }: Records, code: string): Invite => {
  const invite = invites.find((candidate) => candidate.code === code)
  if (!invite) throw new HttpError(403, { code: 'INVITE_NOT_FOUND', message: 'Code not found' })
  return invite
}

export const settlementHandlers = {
  listSettlements: ({ query }, context) => {
    const cards = listOwnSettlements(context)
      .filter(({ status }) => (status !== 'Active') === (query.status === 'Closed'))
      .map((settlement) => toSummary(context, settlement))
      .filter(({ searchText }) => searchText.includes(toSearchText(query.search ?? '')))
    return paginateRows(cards, query)
  },
  createSettlement: (
    { body: { id = createId(), role = 'Buyer', ...fields } },
    { records, getUser },
  ) => {
    const user = getUser()
    if (!records.settlements.some((settlement) => settlement.id === id)) {
      records.settlements.push(
        buildSettlement({ ...fields, id, role, ownerId: user.id, members: [toMember(user, role)] }),
      )
    }
    return getRow(records.settlements, id)
  },
  getSettlement: ({ params }, context) => getOwnSettlement(context, params.id),
  updateSettlement: ({ params, body }, context) => patchSettlement(context, params.id, body),
  cancelSettlement: ({ params, body }, context) =>
    patchSettlement(context, params.id, { status: 'Cancelled', cancellationReason: body.reason }),
  reactivateSettlement: ({ params }, context) =>
    patchSettlement(context, params.id, { status: 'Active', cancellationReason: null }),
  previewReschedule: (_request, { records }) => records.reschedulePreview,
  rescheduleSettlement: ({ params, body }, context) =>
    patchSettlement(context, params.id, { targetDate: body.targetDate }),

  removeMember: ({ params }, context) => {
    const settlement = getOwnSettlement(context, params.id)
    settlement.members = settlement.members.filter(({ userId }) => userId !== params.userId)
  },
  takeOverTasks: () => {},
  approveMember: ({ params: { id, userId } }, context) =>
    patchSettlement(context, id, {
      members: getOwnSettlement(context, id).members.map((member) =>
        member.userId === userId ? { ...member, isApproved: true } : member,
      ),
    }),
  transferOwnership: ({ params, body }, context) =>
    patchSettlement(context, params.id, { ownerId: body.userId }),

  listInvites: ({ query }, context) =>
    toSinglePage(listSettlementRows(context, context.records.invites, query.settlementId)),
  createInvite: ({ body }, { records }) => {
    const invite = buildInvite(body)
    records.invites.unshift(invite)
    return invite
  },
  previewInvite: ({ params }, { records }) => {
    const { settlementId, ...invite } = getInvite(records, params.code)
    const { address, ownerId } = getRow(records.settlements, settlementId)
    return { ...invite, address, inviter: toPerson(getRow(records.users, ownerId)) }
  },
  cancelInvite: ({ params }, { records }) => {
    records.invites = records.invites.filter(({ code }) => code !== params.code)
  },
  joinSettlement: ({ params }, { records, getUser }) => {
    const { settlementId, role } = getInvite(records, params.code)
    const settlement = getRow(records.settlements, settlementId)
    settlement.members.push(toMember(getUser(), role))
    return Object.assign(settlement, { role })
  },
} satisfies Partial<Handlers>
