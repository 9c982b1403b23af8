import type { ReactElement } from 'react'
import { useWatch } from 'react-hook-form'

import { Notice } from '@/components/Notice'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { DueValues } from '@/screens/tasks/dueValues'
import { describeReminderPlan } from '@/screens/tasks/reminders'
import type { Person, TaskKind } from '@/types/api'
import { combineDateAndTime } from '@/utils/dates'

type Recipient = Pick<Person, 'id' | 'shortName'>

interface ReminderPlanNoticeProps {
  kind: TaskKind
  assignee: Recipient
  /** Defaults to the user. */
  creator?: Recipient
}

/** Reads the `DueValues` of the enclosing `FormProvider`. */
export const ReminderPlanNotice = ({
  kind,
  assignee,
  creator,
}: ReminderPlanNoticeProps): ReactElement => {
  const now = useNow()
  const user: Recipient = { id: useUser().id, shortName: translate('common.you') }
  const [date, time] = useWatch<DueValues, ['date', 'time']>({ name: ['date', 'time'] })

  const recipients = kind === 'Inspection' ? [creator ?? user, assignee] : [assignee]
  const namesById = new Map(recipients.map(({ id, shortName }) => [id, shortName]))
  const includesUser = namesById.delete(user.id)
  const names = [...(includesUser ? [user.shortName] : []), ...namesById.values()]

  return (
    <Notice
      tone="primary"
      icon="notifications-active"
      body={describeReminderPlan(names, date ? combineDateAndTime(date, time) : null, now)}
    />
  )
}
