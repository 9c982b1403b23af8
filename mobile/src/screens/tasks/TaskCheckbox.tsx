import { useState, type ReactElement } from 'react'
import { Animated, Easing } from 'react-native'

import { CheckCircle } from '@/components/list/CheckCircle'
import { RequestCompletionSheet } from '@/screens/tasks/RequestCompletionSheet'
import { useTaskCompletion } from '@/screens/tasks/useTaskCompletion'
import type { Deadline, Task } from '@/types/api'

interface TaskCheckboxProps {
  task: Task | Deadline
  isDocumentRequest: boolean
  isDone?: boolean
  disabled?: boolean
}

const fadeIn = {
  toValue: 1,
  duration: 350,
  easing: Easing.out(Easing.exp),
  useNativeDriver: true,
}

/** Completes the task once the check mark has faded in, so that it is seen before the row moves. */
export const TaskCheckbox = ({
  task,
  isDocumentRequest,
  isDone = false,
  disabled,
}: TaskCheckboxProps): ReactElement => {
  const { confirmCompletion, completeTask, reopenTask } = useTaskCompletion(task)
  const [opacity] = useState(() => new Animated.Value(1))
  const [isAnimating, setIsAnimating] = useState(false)
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  const animateCompletion = (): void => {
    setIsAnimating(true)
    opacity.setValue(0)
    Animated.timing(opacity, fadeIn).start(() => {
      completeTask()
      setIsAnimating(false)
    })
  }

  const handlePress = (): void => {
    if (isAnimating) return
    if (isDone) reopenTask()
    else if (isDocumentRequest) setIsSheetOpen(true)
    else void confirmCompletion(animateCompletion)
  }

  return (
    <Animated.View style={{ opacity }}>
      <CheckCircle
        label={task.title}
        isChecked={isDone || isAnimating}
        disabled={disabled}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <RequestCompletionSheet
          request={task}
          onComplete={() => confirmCompletion(animateCompletion)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Animated.View>
  )
}
