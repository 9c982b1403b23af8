import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { LegalSection } from '@/screens/legal/parseLegalText'

interface LegalSectionCardProps {
  section: LegalSection
  sectionNumber: number
}

export const LegalSectionCard = ({
  section: { heading, paragraphs },
  sectionNumber,
}: LegalSectionCardProps): ReactElement => (
  <Card>
    <Text role="heading" variant="heading">
      {translate('legal.sectionHeading', { sectionNumber, heading })}
    </Text>
    {paragraphs.map(({ isListItem, term, text }, index) => (
      <View key={index} style={styles.paragraph}>
        {isListItem && (
          <Text aria-hidden variant="bodyStrong" tone="primary">
            •
          </Text>
        )}
        <Text selectable style={styles.text}>
          {term ? <Text variant="bodyStrong">{term} </Text> : null}
          {text}
        </Text>
      </View>
    ))}
  </Card>
)

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
})
