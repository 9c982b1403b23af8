import { translate } from '@/lang/i18n'
import { getOwnerName } from '@/screens/members/memberNames'
import type { Member, Settlement } from '@/types/api'
import type { IconName } from '@/types/ui'

export type DepartureKind = 'leave' | 'revoke'

interface DepartureEffect {
  icon: IconName
  text: string
}

const describeHandover = (
  kind: DepartureKind,
  { userId, shortName: name, isApproved }: Member,
  currentUserId: string,
): DepartureEffect[] => {
  const text =
    userId === currentUserId
      ? translate('members.revoke.ownHandover')
      : translate(`members.${kind}.handover`, { name })
  const effects: DepartureEffect[] = [{ icon: 'swap-horiz', text }]

  if (!isApproved) effects.push({ icon: 'lock', text: translate('members.departure.unapproved') })
  return effects
}

/** What happens to tasks, document requests and open invites. `colleague` takes over, if given. */
export const describeDeparture = (
  kind: DepartureKind,
  settlement: Settlement,
  currentUserId: string,
  colleague?: Member,
): DepartureEffect[] => {
  const invites: DepartureEffect = {
    icon: 'person-add',
    text: translate(`members.${kind}.invites`),
  }
  if (colleague) return [...describeHandover(kind, colleague, currentUserId), invites]

  return [
    {
      icon: 'task-alt',
      text: translate(`members.${kind}.tasks`, { name: getOwnerName(settlement) }),
    },
    { icon: 'upload-file', text: translate(`members.${kind}.requests`) },
    invites,
  ]
}
