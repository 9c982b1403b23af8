import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { ListRow } from '@/components/list/ListRow'
import { RoleChip } from '@/components/RoleChip'
import { sizes, spacing } from '@/config/theme'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import { MemberMenu } from '@/screens/members/MemberMenu'
import { formatMemberName } from '@/screens/members/memberNames'
import { listMemberOperations } from '@/screens/members/memberOperations'
import type { Member, Settlement } from '@/types/api'
import { formatShortDate } from '@/utils/dateFormat'

interface MemberRowProps {
  member: Member
  settlement: Settlement
}

export const MemberRow = memo(({ member, settlement }: MemberRowProps): ReactElement => {
  const now = useNow()
  const user = useUser()
  const { userId, displayName, role, joinedAt } = member
  const operations = listMemberOperations(settlement, member, user.id)
  const hasMenuColumn = settlement.members.some(
    (other) => listMemberOperations(settlement, other, user.id).length > 0,
  )

  return (
    <ListRow
      title={formatMemberName(member, user.id)}
      subtitle={
        userId === settlement.ownerId
          ? translate('members.row.owner')
          : translate('members.row.joined', { date: formatShortDate(joinedAt, now) })
      }
      leading={<Avatar name={displayName} role={role} />}
      trailing={<RoleChip role={role} />}
      trailingControl={
        hasMenuColumn && (
          <View style={styles.menuColumn}>
            {operations.length > 0 && (
              <MemberMenu member={member} settlement={settlement} operations={operations} />
            )}
          </View>
        )
      }
    />
  )
})

const styles = StyleSheet.create({
  // A row without a menu keeps the empty column, so that all role chips are aligned.
  menuColumn: { width: sizes.touchTarget, marginLeft: -spacing.xs, marginRight: -spacing.md },
})
