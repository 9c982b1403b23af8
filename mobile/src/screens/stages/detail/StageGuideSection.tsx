import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/layout/Card'
import { Divider } from '@/components/layout/Divider'
import { Section } from '@/components/layout/Section'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { StageProps } from '@/screens/stages/types'

export const StageGuideSection = ({ settlement, stage }: StageProps): ReactElement => (
  <Section title={translate('stages.guide.title')}>
    <Card>
      <View style={styles.paragraph}>
        <Text role="heading" variant="bodyStrong">
          {translate('stages.guide.whatHappens')}
        </Text>
        <Text tone="neutral">{translate(`stages.descriptions.${stage.key}.whatHappens`)}</Text>
      </View>
      <Divider />
      <View style={styles.paragraph}>
        <Text role="heading" variant="bodyStrong">
          {translate(
            settlement.role === 'Buyer' ? 'stages.guide.yourPart' : 'stages.guide.buyerPart',
          )}
        </Text>
        <Text tone="neutral">{translate(`stages.descriptions.${stage.key}.buyerPart`)}</Text>
      </View>
    </Card>
  </Section>
)

const styles = StyleSheet.create({
  paragraph: { gap: spacing.xs },
})
