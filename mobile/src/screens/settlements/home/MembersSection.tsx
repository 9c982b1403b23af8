import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { Icon } from '@/components/Icon'
import { Card } from '@/components/layout/Card'
import { Section } from '@/components/layout/Section'
import { radii, spacing } from '@/config/theme'
import { useUser } from '@/context/SessionContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { listVacantRoles } from '@/screens/members/memberLookup'
import { MemberCell } from '@/screens/settlements/home/MemberCell'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'

const AVATAR_SIZE = 36

export const MembersSection = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const user = useUser()
  const { colors, tones } = useTheme()
  const { id: settlementId, status, members, permissions } = settlement
  const showsVacantRoles = permissions.canInvite && status === 'Active'
  const vacantRoles = listVacantRoles(members)

  const vacantAvatar = (
    <View style={[styles.vacantAvatar, { borderColor: colors.outline }]}>
      <Icon name="add" color={tones.primary.color} size={20} />
    </View>
  )

  return (
    <Section
      title={translate('settlements.home.members.title')}
      action={{
        label: translate(`settlements.home.members.${permissions.canRevoke ? 'manage' : 'seeAll'}`),
        onPress: () => navigation.navigate('Members', { settlementId }),
      }}
    >
      <Card style={styles.grid}>
        {members.map(({ userId, displayName, shortName, role }) => (
          <MemberCell
            key={userId}
            avatar={<Avatar name={displayName} role={role} size={AVATAR_SIZE} />}
            title={userId === user.id ? translate('common.you') : shortName}
            role={role}
          />
        ))}
        {showsVacantRoles &&
          vacantRoles.map((role) => (
            <MemberCell
              key={role}
              avatar={vacantAvatar}
              title={translate('members.invite.open')}
              role={role}
              onPress={() => navigation.navigate('InviteMember', { settlementId, role })}
            />
          ))}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  vacantAvatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
  },
})
