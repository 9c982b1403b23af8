import type { ReactElement } from 'react'

import { TasksIllustration } from '@/components/illustrations/TasksIllustration'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { EmptyState } from '@/components/states/EmptyState'
import { Text } from '@/components/Text'
import { useNotSaved, useNotSavedList } from '@/hooks/useNotSaved'
import { translate } from '@/lang/i18n'
import type { RootScreenProps } from '@/navigation/types'
import type { Refusal } from '@/offline/edits/types'
import { NotSavedCard } from '@/screens/notSaved/NotSavedCard'
import { RefusedMessageCard } from '@/screens/notSaved/RefusedMessageCard'
import { RefusedNewTaskCard } from '@/screens/notSaved/RefusedNewTaskCard'
import { RefusedStageCard } from '@/screens/notSaved/RefusedStageCard'
import { RefusedTaskCard } from '@/screens/notSaved/RefusedTaskCard'

export const NotSavedScreen = ({ navigation }: RootScreenProps<'NotSaved'>): ReactElement => {
  const list = useNotSavedList()
  const { refusals, unreadableCount } = useNotSaved()

  const renderCard = (refusal: Refusal): ReactElement => {
    const { id, edit } = refusal
    const cardProps = { refusal, onReplaced: () => list.remove([id]) }

    switch (edit.kind) {
      case 'createTask':
        return <RefusedNewTaskCard key={id} {...cardProps} edit={edit} />
      case 'updateTask':
      case 'deleteTask':
        return <RefusedTaskCard key={id} {...cardProps} edit={edit} />
      case 'updateStage':
        return <RefusedStageCard key={id} {...cardProps} edit={edit} />
      case 'createQueryMessage':
      case 'createTaskComment':
        return <RefusedMessageCard key={id} {...cardProps} edit={edit} />
    }
  }

  if (refusals.length === 0 && unreadableCount === 0) {
    return (
      <ScrollScreen>
        <EmptyState
          illustration={<TasksIllustration />}
          title={translate('notSaved.empty.title')}
          body={translate('notSaved.empty.body')}
          primaryAction={{
            label: translate('notSaved.empty.action'),
            onPress: () => navigation.goBack(),
          }}
        />
      </ScrollScreen>
    )
  }

  return (
    <ScrollScreen>
      {refusals.length > 0 && <Text tone="neutral">{translate('notSaved.intro')}</Text>}
      {refusals.map(renderCard)}
      {unreadableCount > 0 && (
        <NotSavedCard
          icon="sync-problem"
          title={translate('notSaved.unreadable.title', { count: unreadableCount })}
          subtitle={translate('notSaved.unreadable.reason')}
          onDiscard={() => list.removeUnreadableEntries()}
        />
      )}
    </ScrollScreen>
  )
}
