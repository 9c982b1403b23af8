import { Fragment, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { StageMarker } from '@/components/progress/StageMarker'
import { sizes, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { findCurrentStage, isStageComplete, STAGE_COUNT } from '@/screens/stages/stageOrder'
import type { Settlement } from '@/types/api'
import { joinLabels } from '@/utils/text'

interface StageStepperProps {
  settlement: Settlement
  onPress: () => void
}

/** One button, because nine 44-point touch targets do not fit across a phone. */
export const StageStepper = ({ settlement, onPress }: StageStepperProps): ReactElement => {
  const { colors, tones } = useTheme()
  const currentStage = findCurrentStage(settlement)
  const completeCount = settlement.stages.filter(isStageComplete).length
  const blockedCount = settlement.stages.filter(({ status }) => status === 'Blocked').length
  const label = joinLabels(
    translate('stages.stepper.label', { completeCount, stageCount: STAGE_COUNT }),
    blockedCount > 0 && translate('stages.stepper.blocked', { blockedCount }),
  )

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.stepper}>
      {settlement.stages.map((stage) => (
        <Fragment key={stage.id}>
          <StageMarker
            status={stage.status}
            order={stage.order}
            isCurrent={stage === currentStage}
          />
          {stage.order < STAGE_COUNT && (
            <View
              style={[
                styles.line,
                { backgroundColor: isStageComplete(stage) ? tones.success.color : colors.border },
              ]}
            />
          )}
        </Fragment>
      ))}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  line: { flex: 1, height: 2 },
})
