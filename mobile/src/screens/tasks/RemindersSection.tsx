import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { TimelineRow, type TimelineLine } from '@/components/list/TimelineRow'
import { Marker } from '@/components/progress/Marker'
import { Text } from '@/components/Text'
import { useNow } from '@/context/ClockContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { translate } from '@/lang/i18n'
import type { TaskView } from '@/offline/cache/types'
import { listReminderSteps, type ReminderStep } from '@/screens/tasks/reminders'

interface RemindersSectionProps {
  task: TaskView
}

const markers = {
  sent: { tone: 'success', icon: 'check', isFilled: true },
  pending: { tone: 'neutral', icon: 'notifications' },
  omitted: { tone: 'neutral', icon: 'remove' },
} as const

const getTimelineLine = ({ status }: ReminderStep): TimelineLine =>
  status === 'sent' ? 'complete' : 'pending'

export const RemindersSection = ({ task }: RemindersSectionProps): ReactElement => {
  const steps = listReminderSteps(task, useNow())
  const isCompact = useIsCompactLayout()

  return (
    <Section title={translate('tasks.reminders.title')}>
      <RowGroup hasDividers={false}>
        {steps.map((step, index) => {
          const nextStep = steps[index + 1]

          return (
            <TimelineRow
              key={step.threshold}
              title={translate(`tasks.reminders.thresholds.${step.threshold}`)}
              marker={<Marker {...markers[step.status]} />}
              lineAbove={index > 0 ? getTimelineLine(step) : undefined}
              lineBelow={nextStep && getTimelineLine(nextStep)}
              subtitle={isCompact && step.text}
              trailing={
                !isCompact && (
                  <Text variant="caption" tone="neutral" style={styles.status}>
                    {step.text}
                  </Text>
                )
              }
            />
          )
        })}
      </RowGroup>
    </Section>
  )
}

const styles = StyleSheet.create({
  status: { textAlign: 'right' },
})
