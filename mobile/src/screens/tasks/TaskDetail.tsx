import { useRef, useState, type ReactElement } from 'react'
import { useWindowDimensions, type LayoutChangeEvent, type ScrollView } from 'react-native'

import { FootNote } from '@/components/FootNote'
import { KeyboardScreen } from '@/components/layout/KeyboardScreen'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { Notice } from '@/components/Notice'
import { useUser } from '@/context/SessionContext'
import { useMarkTaskSeen } from '@/hooks/useTaskUpdates'
import { translate } from '@/lang/i18n'
import type { TaskView } from '@/offline/cache/types'
import type { Syncable } from '@/offline/edits/types'
import { DeviceAlertPrompt } from '@/screens/notifications/DeviceAlertPrompt'
import { RemindersSection } from '@/screens/tasks/RemindersSection'
import { RequestDocumentSection } from '@/screens/tasks/RequestDocumentSection'
import { TaskFooter } from '@/screens/tasks/TaskFooter'
import { TaskSummaryCard } from '@/screens/tasks/TaskSummaryCard'
import { TaskVisibilityNote } from '@/screens/tasks/TaskVisibilityNote'
import { ExtensionRequestCard } from '@/screens/tasks/updates/ExtensionRequestCard'
import { ExtensionRequestSheet } from '@/screens/tasks/updates/ExtensionRequestSheet'
import { UpdatesSection } from '@/screens/tasks/updates/UpdatesSection'
import type { Settlement } from '@/types/api'

interface TaskDetailProps {
  task: Syncable<TaskView>
  settlement: Settlement
  onRefresh: () => unknown
}

/** The share of the window's height at which the last update ends, clear of the keyboard. */
const LAST_UPDATE_POSITION = 0.3

export const TaskDetail = ({ task, settlement, onRefresh }: TaskDetailProps): ReactElement => {
  const user = useUser()
  const { height: windowHeight } = useWindowDimensions()
  const scrollRef = useRef<Pick<ScrollView, 'scrollTo'>>(null)
  const updatesEndRef = useRef(0)
  const [isExtensionSheetOpen, setIsExtensionSheetOpen] = useState(false)
  const { canComplete, canEdit } = task.permissions
  const isOpen = canComplete && !task.done
  useMarkTaskSeen(task)

  const openExtensionSheet = (): void => setIsExtensionSheetOpen(true)

  const saveUpdatesEnd = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    updatesEndRef.current = layout.y + layout.height
  }

  const scrollToLastUpdate = (): void => {
    const offset = updatesEndRef.current - windowHeight * LAST_UPDATE_POSITION
    scrollRef.current?.scrollTo({ y: Math.max(offset, 0), animated: false })
  }

  return (
    <KeyboardScreen>
      <ScrollScreen ref={scrollRef} onRefresh={onRefresh}>
        {!canComplete && <Notice tone="neutral" icon="lock" body={translate('tasks.readOnly')} />}
        <TaskSummaryCard
          task={task}
          settlement={settlement}
          onRequestExtension={openExtensionSheet}
        />
        {isOpen && <ExtensionRequestCard task={task} onChangeRequest={openExtensionSheet} />}
        {canComplete && !canEdit && (
          <FootNote icon="info-outline" text={translate('tasks.detail.cannotEdit')} />
        )}
        {task.documentId && (
          <RequestDocumentSection settlementId={settlement.id} documentId={task.documentId} />
        )}
        <UpdatesSection task={task} members={settlement.members} onLayout={saveUpdatesEnd} />
        <RemindersSection task={task} />
        {isOpen && task.assigneeId === user.id && <DeviceAlertPrompt />}
        {!task.isPrivate && <TaskVisibilityNote task={task} />}
      </ScrollScreen>
      <TaskFooter task={task} onShowUpdates={scrollToLastUpdate} />
      {isExtensionSheetOpen && (
        <ExtensionRequestSheet task={task} onClose={() => setIsExtensionSheetOpen(false)} />
      )}
    </KeyboardScreen>
  )
}
