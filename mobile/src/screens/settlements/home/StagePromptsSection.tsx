import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { DateFlags } from '@/components/DateFlags'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { roleTones } from '@/config/theme'
import { useDateFlags } from '@/hooks/useDateFlags'
import { translate } from '@/lang/i18n'
import { isRoleVacant } from '@/screens/members/memberLookup'
import { getRoleNoun } from '@/screens/members/roles'
import type { HomeNavigation } from '@/screens/settlements/home/types'
import { StageDatePicker } from '@/screens/stages/StageDatePicker'
import type { StageProps } from '@/screens/stages/types'
import { joinLabels } from '@/utils/text'

/** Prompts a user who can act for the current `stage`'s missing member, or missing or flagged date. */
export const StagePromptsSection = ({ settlement, stage }: StageProps): ReactElement | null => {
  const navigation = useNavigation<HomeNavigation>()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const role = stage.ownerRole
  const needsDueDate = stage.dueDate === null && stage.permissions.canSetDueDate
  const needsMember = isRoleVacant(settlement.members, role) && settlement.permissions.canInvite
  const flags = useDateFlags(stage.permissions.canSetDueDate ? stage.dueDate : null, settlement)
  const checkTitle = translate('settlements.home.prompts.checkDueDate', { stage: stage.label })

  if (!needsDueDate && !needsMember && flags.length === 0) return null

  return (
    <Section title={translate('settlements.home.prompts.title')}>
      <RowGroup>
        {needsMember && (
          <ListRow
            title={translate('settlements.home.prompts.invite', { role: getRoleNoun(role) })}
            subtitle={translate('settlements.home.prompts.inviteReason')}
            leading={<IconTile icon="person-add" tone={roleTones[role]} />}
            onPress={() =>
              navigation.navigate('InviteMember', { settlementId: settlement.id, role })
            }
            hasChevron
          />
        )}
        {needsDueDate && (
          <ListRow
            title={translate('settlements.home.prompts.setDueDate')}
            subtitle={translate('settlements.home.prompts.setDueDateReason', {
              stage: stage.label,
            })}
            leading={<IconTile icon="alarm-add" tone="warning" />}
            onPress={() => setIsPickerOpen(true)}
            hasChevron
          />
        )}
        {flags.length > 0 && (
          <ListRow
            title={checkTitle}
            aria-label={joinLabels(checkTitle, ...flags)}
            leading={<IconTile icon="event" tone="warning" />}
            onPress={() => setIsPickerOpen(true)}
            hasChevron
          >
            <DateFlags flags={flags} />
          </ListRow>
        )}
      </RowGroup>
      {isPickerOpen && <StageDatePicker stage={stage} onClose={() => setIsPickerOpen(false)} />}
    </Section>
  )
}
