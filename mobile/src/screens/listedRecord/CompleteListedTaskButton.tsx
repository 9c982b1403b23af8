import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { translate } from '@/lang/i18n'
import { useTaskCompletion } from '@/screens/tasks/useTaskCompletion'
import type { Deadline } from '@/types/api'

interface CompleteListedTaskButtonProps {
  deadline: Deadline
}

/** Also closes the screen, because a done task leaves the list that the screen reads. */
export const CompleteListedTaskButton = ({
  deadline,
}: CompleteListedTaskButtonProps): ReactElement => {
  const navigation = useNavigation()
  const { confirmCompletion, completeTask } = useTaskCompletion(deadline)

  const completeAndClose = (): void => {
    navigation.goBack()
    completeTask()
  }

  return (
    <Button
      icon="check"
      label={translate('tasks.completion.markDone')}
      onPress={() => confirmCompletion(completeAndClose)}
    />
  )
}
