import type { SettlementListRow } from '../models/settlementList.js'
import type { StageRow } from '../models/stages.js'
import type { Access } from '../rules/access.js'
import { getSettlementPermissions } from '../rules/settlements.js'
import type { Settlement, SettlementSummary } from '../schemas/settlements.js'
import { presentDeadline } from './deadlines.js'
import { presentPerson } from './people.js'
import { getStageLabel, presentStage } from './stages.js'

export const presentSettlement = (access: Access, stages: StageRow[]): Settlement => ({
  ...access.settlement,
  role: access.role,
  stages: stages.map((stage) => presentStage(access, stage)),
  members: access.members.map((member) => ({
    ...member,
    ...presentPerson(member.userId, member.displayName, access.settlement.namesakeIds),
  })),
  permissions: getSettlementPermissions(access),
})

export const presentSettlementSummary = (row: SettlementListRow): SettlementSummary => ({
  id: row.id,
  ownerId: row.ownerId,
  address: row.address,
  price: row.price,
  currency: row.currency,
  targetDate: row.targetDate,
  timeZone: row.timeZone,
  holidayRegion: row.holidayRegion,
  status: row.status,
  progress: row.progress,
  createdAt: row.createdAt,
  role: row.role,
  unreadCount: row.unreadCount,
  searchText: row.searchText,
  buyerName: row.buyerName,
  houseNumber: row.houseNumber,
  hasBlockedStage: row.hasBlockedStage,
  settledDate: row.settledDate,
  currentStage: row.currentStage && {
    label: getStageLabel(row.currentStage.key),
    ...row.currentStage,
  },
  nextDeadline: row.deadlineId === null ? null : presentDeadline(row),
})
