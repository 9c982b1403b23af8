import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Screen } from '@/components/layout/Screen'
import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { Text } from '@/components/Text'
import { darkTheme, spacing } from '@/config/theme'

interface CameraLayoutProps {
  hint: string
  controls: ReactNode
  /** The viewfinder or the photo. Its background is dark in both themes. */
  children: ReactNode
}

export const CameraLayout = ({ hint, controls, children }: CameraLayoutProps): ReactElement => (
  <Screen>
    <View style={styles.imageArea}>{children}</View>
    <ScreenFooter>
      <Text tone="neutral" style={styles.hint}>
        {hint}
      </Text>
      {controls}
    </ScreenFooter>
  </Screen>
)

const styles = StyleSheet.create({
  imageArea: { flex: 1, backgroundColor: darkTheme.colors.background },
  hint: { paddingBottom: spacing.xs, textAlign: 'center' },
})
