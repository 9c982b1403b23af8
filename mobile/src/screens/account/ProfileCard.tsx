import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { IconButton } from '@/components/buttons/IconButton'
import { Card } from '@/components/layout/Card'
import { Text } from '@/components/Text'
import { useUser } from '@/context/SessionContext'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { DisplayNameSheet } from '@/screens/account/DisplayNameSheet'
import { requireOnline } from '@/utils/requireOnline'

export const ProfileCard = (): ReactElement => {
  const { displayName, email } = useUser()
  const { tones } = useTheme()
  const [isEditing, setIsEditing] = useState(false)

  return (
    <Card style={styles.card}>
      <Avatar name={displayName} colors={tones.primary} size={56} />
      <View style={styles.text}>
        <Text variant="heading">{displayName}</Text>
        <Text variant="caption" tone="neutral">
          {email}
        </Text>
      </View>
      <IconButton
        icon="edit"
        label={translate('account.editName')}
        isEndAligned
        onPress={requireOnline(() => setIsEditing(true))}
      />
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
})
