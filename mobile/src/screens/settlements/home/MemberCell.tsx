import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { Role } from '@/types/api'
import { joinLabels } from '@/utils/text'

interface MemberCellProps {
  avatar: ReactNode
  title: string
  role: Role
  onPress?: () => void
}

/** The window width that four columns need at the default text size. */
const FOUR_COLUMN_WIDTH = 300

export const MemberCell = ({ avatar, title, role, onPress }: MemberCellProps): ReactElement => {
  const { width, fontScale } = useWindowDimensions()
  const style = [styles.cell, width / fontScale < FOUR_COLUMN_WIDTH && styles.wideCell]
  const roleLabel = translate(`common.roles.${role}`)

  const content = (
    <>
      {avatar}
      <Text
        variant="captionStrong"
        tone={onPress && 'primary'}
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
      <Text variant="caption" tone="neutral">
        {roleLabel}
      </Text>
    </>
  )

  return onPress ? (
    <Touchable aria-label={joinLabels(title, roleLabel)} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  )
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    width: '25%',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  wideCell: { width: '50%' },
  title: { maxWidth: '100%', paddingTop: spacing.xs },
})
