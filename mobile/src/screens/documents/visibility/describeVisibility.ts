import { translate } from '@/lang/i18n'
import type { Member, Role } from '@/types/api'
import { joinList } from '@/utils/text'

export interface VerifierContext {
  verifierRoles: readonly Role[]
  visibleRoles: readonly Role[]
  members: readonly Member[]
}

export const listRoleLabels = (roles: readonly Role[]): string[] =>
  roles.map((role) => translate(`common.roles.${role}`))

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

  const separator = translate('documents.alternativeSeparator')
  return includedRoles.length === 0
    ? translate('documents.visibility.verifierExcluded', {
        roles: listRoleLabels(verifierRoles).join(separator),
      })
    : translate('documents.visibility.verifierMissing', {
        roles: listRoleLabels(includedRoles).join(separator),
      })
}
