import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { LineIcon } from '@/components/LineIcon'
import { Text } from '@/components/Text'
import { radii, spacing, type Tone } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import type { Action, IconName } from '@/types/ui'
import { joinLabels } from '@/utils/text'

interface NoticeProps {
  tone: Tone
  icon?: IconName
  title?: string
  titleLineCount?: number
  body?: string
  action?: Action & { 'aria-label'?: string }
  actionPosition?: 'end' | 'below'
  /** Makes the whole notice a button. Do not combine it with `action`. */
  onPress?: () => void
}

export const Notice = ({
  tone,
  icon,
  title,
  titleLineCount,
  body,
  action,
  actionPosition = 'end',
  onPress,
}: NoticeProps): ReactElement => {
  const { color, tint } = useTheme().tones[tone]
  const style = [styles.notice, { backgroundColor: tint }]

  const content = (
    <>
      <View style={styles.message}>
        {icon && (
          <LineIcon
            name={icon}
            color={color}
            size={21}
            textVariant={title ? 'bodyStrong' : 'caption'}
          />
        )}
        <View style={styles.text}>
          {title ? (
            <Text variant="bodyStrong" tone={tone} numberOfLines={titleLineCount}>
              {title}
            </Text>
          ) : null}
          {body ? (
            <Text variant="caption" tone={title ? 'neutral' : undefined}>
              {body}
            </Text>
          ) : null}
          {action && actionPosition === 'below' && (
            <TextButton {...action} style={styles.actionBelow} />
          )}
        </View>
      </View>
      {action && actionPosition === 'end' && <TextButton {...action} style={styles.actionAtEnd} />}
      {onPress && <Icon name="chevron-right" color={color} size={22} />}
    </>
  )

  if (!onPress) return <View style={style}>{content}</View>

  return (
    <Touchable aria-label={joinLabels(title, body)} onPress={onPress} style={style}>
      {content}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, justifyContent: 'center' },
  actionBelow: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
  actionAtEnd: { maxWidth: '40%', marginVertical: -spacing.sm },
})
