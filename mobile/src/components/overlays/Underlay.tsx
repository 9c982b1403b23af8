import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

interface UnderlayProps {
  isCovered: boolean
  children: ReactNode
}

/** Hides covered content from screen readers. `aria-modal` does that on iOS only. */
export const Underlay = ({ isCovered, children }: UnderlayProps): ReactElement => (
  <View aria-hidden={isCovered} collapsable={false} style={styles.underlay}>
    {children}
  </View>
)

const styles = StyleSheet.create({
  underlay: { flex: 1 },
})
