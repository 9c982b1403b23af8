import type { PropsWithChildren, ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { SectionHeader, type SectionHeaderProps } from '@/components/layout/SectionHeader'
import { spacing } from '@/config/theme'

export const Section = ({
  children,
  ...headerProps
}: PropsWithChildren<SectionHeaderProps>): ReactElement => (
  <View style={styles.section}>
    <SectionHeader {...headerProps} />
    {children}
  </View>
)

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingTop: spacing.sm },
})
