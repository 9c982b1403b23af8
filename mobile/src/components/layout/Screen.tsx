import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

export const Screen = ({ children }: PropsWithChildren): ReactElement => {
  const { colors } = useTheme()

  return <View style={[styles.screen, { backgroundColor: colors.background }]}>{children}</View>
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
