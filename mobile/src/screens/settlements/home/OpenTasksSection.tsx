import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useOpenTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'
import { TaskRow } from '@/screens/tasks/TaskRow'
import type { Action } from '@/types/ui'

interface OpenTasksSectionProps extends HomeSectionProps {
  /** The task that Your next step shows. */
  omittedTaskId?: string
}

const MAX_ROW_COUNT = 3

export const OpenTasksSection = ({
  settlement,
  omittedTaskId,
}: OpenTasksSectionProps): ReactElement | null => {
  const navigation = useNavigation<HomeNavigation>()
  const { id: settlementId, members, permissions } = settlement
  const query = useOpenTasks(settlementId)
  const tasks = query.data ?? []
  const listedTasks = tasks.filter(({ id }) => id !== omittedTaskId).slice(0, MAX_ROW_COUNT)
  if (omittedTaskId && listedTasks.length === 0) return null

  const getHeaderAction = (): Action | undefined => {
    if (tasks.length > 0) {
      return {
        label: translate('settlements.home.tasks.seeAll'),
        onPress: () => navigation.navigate('Tasks', { settlementId }),
      }
    }
    if (query.status !== 'ready' || !permissions.canCreateTask) return undefined

    return {
      label: translate('settlements.home.tasks.create'),
      onPress: () => navigation.navigate('TaskForm', { settlementId }),
    }
  }

  return (
    <Section
      title={translate(`settlements.home.tasks.${omittedTaskId ? 'otherTitle' : 'title'}`)}
      action={getHeaderAction()}
    >
      <SectionFallback query={query}>
        <RowGroup>
          {listedTasks.map((task) => (
            <TaskRow key={task.id} task={task} members={members} />
          ))}
          {tasks.length === 0 && (
            <ListRow
              title={translate('settlements.home.tasks.emptyTitle')}
              subtitle={translate('settlements.home.tasks.emptyBody')}
              leading={<IconTile icon="task-alt" tone="neutral" />}
            />
          )}
        </RowGroup>
      </SectionFallback>
    </Section>
  )
}
