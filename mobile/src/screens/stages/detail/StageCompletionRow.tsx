import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { DetailRow } from '@/components/list/DetailRow'
import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { StageProps } from '@/screens/stages/types'
import type { Member } from '@/types/api'
import { formatDayAndTime } from '@/utils/dateFormat'

/** `completer` is undefined once they have left the settlement. */
const describeCompleter = (completer: Member | undefined, userId: string): string => {
  if (!completer) return translate('stages.completion.completed')

  return completer.userId === userId
    ? translate('stages.completion.completedByUser')
    : translate('stages.completion.completedBy', { name: completer.displayName })
}

export const StageCompletionRow = ({ settlement, stage }: StageProps): ReactElement | null => {
  const now = useNow()
  const user = useUser()
  const completer = settlement.members.find(({ userId }) => userId === stage.completedBy)

  if (!stage.completedAt) return null

  return (
    <DetailRow
      leading={<IconTile icon="check-circle" tone="success" />}
      title={formatDayAndTime(stage.completedAt, now)}
      subtitle={describeCompleter(completer, user.id)}
    />
  )
}
