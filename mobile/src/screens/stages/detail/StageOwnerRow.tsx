import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { DetailRow } from '@/components/list/DetailRow'
import { roleTones } from '@/config/theme'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { formatMemberName, getOwnerName } from '@/screens/members/memberNames'
import { getRoleNoun, roleIcons } from '@/screens/members/roles'
import type { StageProps } from '@/screens/stages/types'
import { joinList } from '@/utils/text'

export const StageOwnerRow = ({ settlement, stage }: StageProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()
  const user = useUser()
  const role = stage.ownerRole
  const substitute = settlement.ownerId === user.id ? 'user' : 'member'
  const roleTile = <IconTile icon={roleIcons[role]} tone={roleTones[role]} />
  const names = listRoleMembers(settlement.members, role).map((member) =>
    formatMemberName(member, user.id),
  )

  return names.length > 0 ? (
    <DetailRow
      leading={roleTile}
      title={joinList(names)}
      subtitle={translate('stages.owner.role', { role: translate(`common.roles.${role}`) })}
    />
  ) : (
    <DetailRow
      leading={roleTile}
      title={translate('stages.owner.vacant', { role: getRoleNoun(role) })}
      subtitle={translate(`stages.owner.substitute.${substitute}`, {
        name: getOwnerName(settlement),
      })}
      control={
        settlement.permissions.canInvite && (
          <TextButton
            label={translate('stages.owner.invite')}
            onPress={() =>
              navigation.navigate('InviteMember', { settlementId: settlement.id, role })
            }
          />
        )
      }
    />
  )
}
