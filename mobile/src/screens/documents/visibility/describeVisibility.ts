import { translate } from '@/lang/i18n'
import { listRoleLabels } from '@/screens/members/roles'
import type { Member, Role } from '@/types/api'
import { joinList } from '@/utils/text'

export interface VerifierContext {
  verifierRoles: readonly Role[]
  visibleRoles: readonly Role[]
  members: readonly Member[]
}

/** "Visible to Buyer, Adviser and Lawyer" */
export const describeVisibleRoles = (visibleRoles: readonly Role[]): string =>
  translate('documents.detail.visibleTo', { roles: joinList(listRoleLabels(visibleRoles)) })

/** Names the members of one role, and says so if they verify the document. */
export const describeRoleMembers = (
  roleMembers: readonly Member[],
  isVerifier: boolean,
): string => {
  const count = roleMembers.length
  if (count === 0) return translate('documents.visibility.noMember')

  const names = joinList(roleMembers.map(({ displayName }) => displayName))
  return isVerifier ? translate('documents.visibility.verifiers', { names, count }) : names
}

/** Returns why no member can verify the document, or `undefined` when one can. */
export const describeMissingVerifier = ({
  verifierRoles,
  visibleRoles,
  members,
}: VerifierContext): string | undefined => {
  const includedRoles = verifierRoles.filter((role) => visibleRoles.includes(role))
  if (members.some(({ role }) => includedRoles.includes(role))) return undefined

  return includedRoles.length === 0
    ? translate('documents.visibility.verifierExcluded', {
        roles: joinList(listRoleLabels(verifierRoles), 'or'),
      })
    : translate('documents.visibility.verifierMissing', {
        roles: joinList(listRoleLabels(includedRoles), 'or'),
      })
}
