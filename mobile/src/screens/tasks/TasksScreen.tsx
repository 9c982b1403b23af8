import { useState, type ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { FloatingButton } from '@/components/buttons/FloatingButton'
import { FilterChips } from '@/components/form/FilterChips'
import { TasksIllustration } from '@/components/illustrations/TasksIllustration'
import { Screen } from '@/components/layout/Screen'
import { CardSectionList } from '@/components/list/CardSectionList'
import { Notice } from '@/components/Notice'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryFallback } from '@/components/sync/QueryFallback'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout'
import { useSettlement } from '@/hooks/useSettlements'
import { useDoneTasks, useOpenTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import type { SettlementTabProps } from '@/navigation/types'
import { DeviceAlertPrompt } from '@/screens/notifications/DeviceAlertPrompt'
import { TaskRow } from '@/screens/tasks/TaskRow'
import { buildTaskSections, TASK_FILTERS, type TaskFilter } from '@/screens/tasks/taskSections'
import type { Member } from '@/types/api'

const NO_MEMBERS: Member[] = []

export const TasksScreen = ({ navigation, route }: SettlementTabProps<'Tasks'>): ReactElement => {
  const { settlementId } = route.params
  const now = useNow()
  const userId = useUser().id
  const isCompact = useIsCompactLayout()
  const [filter, setFilter] = useState<TaskFilter>('everyone')
  const settlement = useSettlement(settlementId)
  const openList = useOpenTasks(settlementId)
  const doneList = useDoneTasks(settlementId)

  const openTasks = openList.data ?? []
  const doneTasks = doneList.data ?? []
  const list = filter === 'done' ? doneList : openList
  const sections = list.data ? buildTaskSections({ openTasks, doneTasks, filter, userId, now }) : []
  const members = settlement.data?.members ?? NO_MEMBERS
  const canCreateTask = settlement.data?.permissions.canCreateTask
  const checklistAction =
    settlement.data?.status === 'Active'
      ? {
          label: translate('checklists.title'),
          onPress: () => navigation.navigate('AddChecklist', { settlementId }),
        }
      : undefined
  const emptyAction = filter === 'everyone' ? checklistAction : undefined
  const listAction = openTasks.length > 0 ? checklistAction : undefined

  return (
    <Screen>
      <CardSectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        renderItem={(task) => <TaskRow task={task} members={members} />}
        header={
          <>
            <FilterChips
              options={TASK_FILTERS.map((value) => ({
                value,
                label: translate(`tasks.list.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
              action={isCompact ? undefined : listAction}
            />
            {canCreateTask === false && (
              <Notice tone="neutral" icon="lock" body={translate('tasks.readOnly')} />
            )}
            {canCreateTask && openTasks.some(({ assigneeId }) => assigneeId === userId) && (
              <DeviceAlertPrompt />
            )}
          </>
        }
        empty={
          <QueryFallback query={list}>
            <EmptyState
              illustration={!(isCompact && emptyAction) && <TasksIllustration />}
              title={translate(`tasks.list.empty.${filter}.title`)}
              body={translate(`tasks.list.empty.${filter}.body`)}
              secondaryAction={emptyAction}
            />
          </QueryFallback>
        }
        footer={isCompact && listAction && <Button {...listAction} variant="outlined" />}
        onRefresh={() => Promise.all([list.refetch(), settlement.refetch()])}
        onLoadMore={filter === 'done' ? doneList.loadMore : undefined}
        isLoadingMore={doneList.isLoadingMore}
        hasFloatingButton={canCreateTask}
      />
      {canCreateTask && openList.status === 'ready' && (
        <FloatingButton
          icon="add"
          label={translate('tasks.newTask')}
          onPress={() => navigation.navigate('TaskForm', { settlementId })}
        />
      )}
    </Screen>
  )
}
