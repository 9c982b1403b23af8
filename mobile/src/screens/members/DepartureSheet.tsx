import { useState, type ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { FootNote } from '@/components/FootNote'
import { Section } from '@/components/layout/Section'
import { RadioRow } from '@/components/list/RadioRow'
import { RowGroup } from '@/components/list/RowGroup'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { describeDeparture, type DepartureKind } from '@/screens/members/describeDeparture'
import { listColleagues } from '@/screens/members/memberLookup'
import { formatMemberName } from '@/screens/members/memberNames'
import type { Member, Settlement } from '@/types/api'

interface DepartureSheetProps {
  kind: DepartureKind
  member: Member
  settlement: Settlement
  isPending: boolean
  /** `colleagueId` is the chosen successor, if they are in the member's role. */
  onConfirm: (colleagueId?: string) => unknown
  onClose: () => void
}

/** The member's colleagues, then the owner. */
const listSuccessors = (settlement: Settlement, member: Member): Member[] => {
  const owners = settlement.members.filter(({ userId }) => userId === settlement.ownerId)
  return [...new Set([...listColleagues(settlement, member), ...owners])]
}

/** Confirms that a member leaves or is revoked, and says what happens to their open work. */
export const DepartureSheet = ({
  kind,
  member,
  settlement,
  isPending,
  onConfirm,
  onClose,
}: DepartureSheetProps): ReactElement => {
  const user = useUser()
  const [chosenId, setChosenId] = useState<string>()
  const successors = listSuccessors(settlement, member)
  const successor = successors.find(({ userId }) => userId === chosenId) ?? successors[0]
  const colleague = successor?.role === member.role ? successor : undefined

  return (
    <BottomSheet
      isVisible
      title={translate(`members.${kind}.title`, { name: member.displayName })}
      onClose={onClose}
      footer={
        <OnlineButton
          variant="danger"
          label={translate(`members.${kind}.confirm`)}
          isLoading={isPending}
          onPress={() => onConfirm(colleague?.userId)}
        />
      }
    >
      <Text tone="neutral">{translate(`members.${kind}.body`)}</Text>
      {successors.length > 1 && (
        <Section title={translate('members.departure.successor')}>
          <RowGroup>
            {successors.map((option) => (
              <RadioRow
                key={option.userId}
                title={formatMemberName(option, user.id)}
                subtitle={translate(
                  option.role === member.role ? 'members.departure.colleague' : 'members.row.owner',
                  { role: translate(`members.roleNouns.${option.role}`) },
                )}
                leading={<Avatar name={option.displayName} role={option.role} />}
                isSelected={option === successor}
                onPress={() => setChosenId(option.userId)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {describeDeparture(kind, settlement, user.id, colleague).map(({ icon, text }) => (
        <FootNote key={text} icon={icon} text={text} />
      ))}
    </BottomSheet>
  )
}
