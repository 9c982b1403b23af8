import type { ReactElement } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { TextButton } from '@/components/buttons/TextButton'
import { spacing } from '@/config/theme'
import { useEditActions } from '@/hooks/useEdits'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import { useStageCompletion } from '@/screens/stages/detail/useStageCompletion'
import { hasLaterCompleteStage } from '@/screens/stages/stageOrder'
import type { StageProps } from '@/screens/stages/types'

export interface StageActionsProps extends StageProps {
  /** Opens the screen's sheet, which outlasts these actions if another member closes the stage. */
  onBlock: () => void
}

export const OpenStageActions = ({
  settlement,
  stage,
  onBlock,
}: StageActionsProps): ReactElement => {
  const { updateStage } = useEditActions()
  const completeStage = useStageCompletion(settlement, stage)
  const isBlocked = stage.status === 'Blocked'
  const canReset = stage.status === 'InProgress' && !hasLaterCompleteStage(settlement.stages, stage)
  // Without icons, both secondary actions fit on one line at 320 points.
  const hasIcons = !useIsCompactLayout()
  const blockIcon = isBlocked ? 'edit' : 'block'

  const changeStatus = (status: 'InProgress' | 'Pending'): void => {
    updateStage(stage, { status })
    AccessibilityInfo.announceForAccessibility(
      translate(`stages.actions.announcements.${status}`, { stage: stage.label }),
    )
  }

  return (
    <>
      <View style={styles.secondaryActions}>
        {stage.status !== 'InProgress' && (
          <TextButton
            icon={hasIcons ? 'play-arrow' : undefined}
            label={translate(isBlocked ? 'stages.actions.resume' : 'stages.actions.start')}
            onPress={() => changeStatus('InProgress')}
          />
        )}
        {canReset && (
          <TextButton
            icon={hasIcons ? 'undo' : undefined}
            label={translate('stages.actions.reset')}
            onPress={() => changeStatus('Pending')}
          />
        )}
        <TextButton
          icon={hasIcons ? blockIcon : undefined}
          label={translate(isBlocked ? 'stages.actions.editReason' : 'stages.actions.block')}
          onPress={onBlock}
        />
      </View>
      <Button
        icon="check"
        label={translate('stages.actions.complete')}
        onPress={() => completeStage()}
      />
    </>
  )
}

const styles = StyleSheet.create({
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.lg,
    marginTop: -spacing.sm,
    marginBottom: -spacing.xs,
  },
})
