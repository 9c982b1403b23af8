import { translate } from '@/lang/i18n'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { listRoleLabels } from '@/screens/members/roles'
import type { Member, Role } from '@/types/api'
import { joinList } from '@/utils/text'

export interface VerifierContext {
  verifierRoles: readonly Role[]
  visibleRoles: readonly Role[]
  members: readonly Member[]
  userRole: Role
  /** The members who need the Buyer's approval to see the document. */
  withheldFromIds?: readonly string[]
}

const MAX_NAMED_RECIPIENTS = 3

/** "Visible to Buyer, Adviser and Lawyer" */
export const describeVisibleRoles = (visibleRoles: readonly Role[]): string =>
  translate('documents.detail.visibleTo', { roles: joinList(listRoleLabels(visibleRoles)) })

const listNames = (members: readonly Member[]): string[] =>
  members.map(({ displayName }) => displayName)

/** Names the members of `role`, and says if they verify the document or await approval. */
export const describeRoleMembers = (
  role: Role,
  { verifierRoles, visibleRoles, members, userRole, withheldFromIds = [] }: VerifierContext,
): string => {
  const roleMembers = listRoleMembers(members, role)
  if (roleMembers.length === 0) return translate('documents.visibility.noMember')

  const withheldMembers = roleMembers.filter(({ userId }) => withheldFromIds.includes(userId))
  const otherMembers = roleMembers.filter((member) => !withheldMembers.includes(member))
  const isVerifier = verifierRoles.includes(role) && visibleRoles.includes(role)
  const groups = [
    { key: isVerifier ? 'verifiers' : 'viewers', names: listNames(otherMembers) },
    {
      key: userRole === 'Buyer' ? 'withheldByUser' : 'withheld',
      names: listNames(withheldMembers),
    },
  ] as const

  return groups
    .filter(({ names }) => names.length > 0)
    .map(({ key, names }) =>
      translate(`documents.visibility.${key}`, { names: joinList(names), count: names.length }),
    )
    .join(' · ')
}

/** Returns why no member can verify the document, or `undefined` when one can. */
export const describeMissingVerifier = ({
  verifierRoles,
  visibleRoles,
  members,
  userRole,
  withheldFromIds = [],
}: VerifierContext): string | undefined => {
  const includedRoles = verifierRoles.filter((role) => visibleRoles.includes(role))
  const candidates = members.filter(({ role }) => includedRoles.includes(role))
  if (candidates.some(({ userId }) => !withheldFromIds.includes(userId))) return undefined

  if (candidates.length > 0) {
    const names = joinList(listNames(candidates), 'or')
    const key = userRole === 'Buyer' ? 'verifierWithheldByUser' : 'verifierWithheld'
    return translate(`documents.visibility.${key}`, { names })
  }
  return includedRoles.length === 0
    ? translate('documents.visibility.verifierExcluded', {
        roles: joinList(listRoleLabels(verifierRoles), 'or'),
      })
    : translate('documents.visibility.verifierMissing', {
        roles: joinList(listRoleLabels(includedRoles), 'or'),
      })
}

/** "Send to Priya and Tom", with the member `requesterId` first. */
export const describeRecipients = (recipients: readonly Member[], requesterId: string): string => {
  const names = [
    ...recipients.filter(({ userId }) => userId === requesterId),
    ...recipients.filter(({ userId }) => userId !== requesterId),
  ].map(({ shortName }) => shortName)

  if (names.length === 0) return translate('documents.upload.submitUnshared')
  return names.length > MAX_NAMED_RECIPIENTS
    ? translate('documents.upload.sendToMany', { name: names[0], otherCount: names.length - 1 })
    : translate('documents.upload.sendTo', { names: joinList(names) })
}
