import { translate } from '@/lang/i18n'
import type { Member, Role, Settlement } from '@/types/api'

export const listRoleMembers = (members: Member[], role: Role): Member[] =>
  members.filter((member) => member.role === role)

export const isRoleVacant = (members: Member[], role: Role): boolean =>
  listRoleMembers(members, role).length === 0

export const getOwnerName = ({ members, ownerId }: Settlement): string =>
  members.find(({ userId }) => userId === ownerId)?.shortName ?? translate('members.row.owner')

/** Names the members in `memberIds` at the start of a sentence: "You, Tom or Priya". */
export const formatAlternativeNames = (
  members: Member[],
  memberIds: string[],
  currentUserId: string,
): string => {
  const names = members
    .filter(({ userId }) => userId !== currentUserId && memberIds.includes(userId))
    .map(({ shortName }) => shortName)
  if (memberIds.includes(currentUserId)) names.unshift(translate('common.you'))
  if (names.length < 2) return names.join('')

  return translate('members.alternatives', {
    leadingNames: names.slice(0, -1).join(', '),
    lastName: names.at(-1),
  })
}
