import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/IconTile'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import type { IconName } from '@/types/ui'

interface FormIntroProps {
  icon: IconName
  heading: string
  body: string
}

export const FormIntro = ({ icon, heading, body }: FormIntroProps): ReactElement => (
  <View style={styles.intro}>
    <View style={styles.headingRow}>
      <IconTile icon={icon} />
      <Text role="heading" variant="title" style={styles.heading}>
        {heading}
      </Text>
    </View>
    <Text tone="neutral">{body}</Text>
  </View>
)

const styles = StyleSheet.create({
  intro: { gap: spacing.md, paddingVertical: spacing.xs },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  heading: { flex: 1 },
})
