import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Avatar } from '@/components/Avatar'
import { IconButton } from '@/components/buttons/IconButton'
import { Card } from '@/components/layout/Card'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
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
      <Avatar name={displayName} colors={tones.primary} size={64} />
      <View style={styles.lines}>
        <Text variant="title" style={styles.text}>
          {displayName}
        </Text>
        <Text variant="caption" tone="neutral" style={styles.text}>
          {email}
        </Text>
      </View>
      <View style={styles.editButton}>
        <IconButton
          icon="edit"
          label={translate('account.editName')}
          onPress={requireOnline(() => setIsEditing(true))}
        />
      </View>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  lines: { alignSelf: 'stretch' },
  text: { textAlign: 'center' },
  editButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
})
