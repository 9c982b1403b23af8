import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Icon } from '@/components/Icon'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { IconName } from '@/types/ui'

interface FileMessageProps {
  icon: IconName
  title: string
  body?: string
  onRetry?: () => unknown
}

/** Says why a file is not shown, in the space that the file would fill. */
export const FileMessage = ({ icon, title, body, onRetry }: FileMessageProps): ReactElement => {
  const { tones } = useTheme()

  return (
    <View style={styles.message}>
      <Icon name={icon} color={tones.neutral.color} size={36} />
      <Text variant="bodyStrong" style={styles.text}>
        {title}
      </Text>
      {body ? (
        <Text variant="caption" tone="neutral" style={styles.text}>
          {body}
        </Text>
      ) : null}
      {onRetry && <TextButton label={translate('common.retry')} onPress={onRetry} />}
    </View>
  )
}

const styles = StyleSheet.create({
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
  },
  text: { textAlign: 'center' },
})
