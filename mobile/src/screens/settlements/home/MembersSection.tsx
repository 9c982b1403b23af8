import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { Card } from '@/components/layout/Card'
import { Section } from '@/components/layout/Section'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'

const MIN_CELL_WIDTH = 64

export const MembersSection = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const user = useUser()
  const minWidth = MIN_CELL_WIDTH * useWindowDimensions().fontScale
  const actionName = settlement.permissions.canRevoke ? 'manage' : 'seeAll'

  return (
    <Section
      title={translate('settlements.home.members.title')}
      action={{
        label: translate(`settlements.home.members.${actionName}`),
        onPress: () => navigation.navigate('Members', { settlementId: settlement.id }),
      }}
    >
      <Card style={styles.grid}>
        {settlement.members.map(({ userId, displayName, shortName, role }) => (
          <View key={userId} accessible style={[styles.cell, { minWidth }]}>
            <Avatar name={displayName} role={role} size={36} />
            <Text variant="captionStrong" numberOfLines={1} style={styles.name}>
              {userId === user.id ? translate('common.you') : shortName}
            </Text>
            <Text variant="caption" tone="neutral">
              {translate(`common.roles.${role}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Section>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.xs },
  cell: {
    alignItems: 'center',
    width: '25%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  name: { maxWidth: '100%', paddingTop: spacing.xs },
})
