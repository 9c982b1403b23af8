import { translate } from '@/lang/i18n'
import type { Member, Settlement } from '@/types/api'
import { joinList } from '@/utils/text'

export const getOwnerName = ({ members, ownerId }: Settlement): string =>
  members.find(({ userId }) => userId === ownerId)?.shortName ?? translate('members.row.owner')

/** "Tom Keane", or "Erin Byrne (you)" for the member with `currentUserId`. */
export const formatMemberName = ({ userId, displayName }: Member, currentUserId: string): string =>
  userId === currentUserId ? translate('members.row.user', { name: displayName }) : displayName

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

  return joinList(names, 'or')
}
