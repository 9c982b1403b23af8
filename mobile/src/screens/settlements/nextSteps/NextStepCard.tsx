import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { Touchable } from '@/components/buttons/Touchable'
import { Card } from '@/components/layout/Card'
import { StatusChip } from '@/components/StatusChip'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { openRecord } from '@/navigation/rootNavigation'
import type { NextStep } from '@/screens/settlements/nextSteps/listNextSteps'
import { OwnTaskActions } from '@/screens/settlements/nextSteps/OwnTaskActions'
import { joinLabels } from '@/utils/text'

interface NextStepCardProps {
  settlementId: string
  step: NextStep
  onRequestExtension: () => void
}

export const NextStepCard = ({
  settlementId,
  step: { refKind, refId, title, detail, chip, ownTask },
  onRequestExtension,
}: NextStepCardProps): ReactElement => {
  const openStep = (): void => openRecord({ settlementId, refKind, refId })

  return (
    <Card>
      <Touchable
        aria-label={joinLabels(translate('settlements.nextSteps.title'), title, chip.label, detail)}
        onPress={openStep}
      >
        <StatusChip {...chip} />
        <Text variant="heading" numberOfLines={3} style={styles.title}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="neutral">
            {detail}
          </Text>
        ) : null}
      </Touchable>
      {ownTask ? (
        <OwnTaskActions task={ownTask} onRequestExtension={onRequestExtension} />
      ) : (
        <Button label={translate(`settlements.nextSteps.actions.${refKind}`)} onPress={openStep} />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.md },
})
