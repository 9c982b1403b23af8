import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Text } from '@/components/Text'
import type { Tone } from '@/config/theme'
import type { OptionalText } from '@/utils/text'

export interface RowTextProps {
  title: string
  titleTone?: Tone
  titleLineCount?: number
  isStruckThrough?: boolean
  /** One or more secondary lines. Empty ones are omitted. */
  subtitle?: OptionalText | OptionalText[]
  /** Styled lines below the subtitle. */
  children?: ReactNode
}

export const RowText = ({
  title,
  titleTone,
  titleLineCount = 2,
  isStruckThrough = false,
  subtitle,
  children,
}: RowTextProps): ReactElement => (
  <View style={styles.lines}>
    <Text
      variant="bodyStrong"
      tone={isStruckThrough ? 'neutral' : titleTone}
      numberOfLines={titleLineCount}
      style={isStruckThrough && styles.struckThrough}
    >
      {title}
    </Text>
    {[subtitle]
      .flat()
      .filter(Boolean)
      .map((line, index) => (
        <Text key={index} variant="caption" tone="neutral">
          {line}
        </Text>
      ))}
    {children}
  </View>
)

const styles = StyleSheet.create({
  lines: { flex: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
})
