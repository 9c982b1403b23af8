import type { ConfirmOptions } from '@/components/overlays/ConfirmDialog'
import { translate } from '@/lang/i18n'
import { describeMemberNotification } from '@/screens/stages/detail/describeMemberNotification'
import { isStageComplete } from '@/screens/stages/stageOrder'
import type { Settlement, Stage } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { countDaysUntil } from '@/utils/dates'
import { preventLineBreaks } from '@/utils/text'

const describeUnfinishedStages = (stages: Stage[]): string =>
  [
    translate('stages.release.unfinished', { count: stages.length }),
    ...stages.map(({ label, status }) =>
      translate('stages.release.unfinishedStage', {
        stage: label,
        status: preventLineBreaks(translate(`stages.statuses.${status}`)),
      }),
    ),
  ].join('\n')

export const buildReleaseConfirmation = (
  { stages, targetDate }: Settlement,
  isOnline: boolean,
  now: Date,
): ConfirmOptions => {
  const unfinishedStages = stages.filter(
    (stage) => stage.key !== 'FundsReleased' && !isStageComplete(stage),
  )
  const paragraphs = [`${translate('stages.release.body')} ${describeMemberNotification(isOnline)}`]
  if (countDaysUntil(targetDate, now) < 0) {
    paragraphs.push(
      translate('stages.release.late', { date: preventLineBreaks(formatDate(targetDate, now)) }),
    )
  }
  if (unfinishedStages.length > 0) paragraphs.push(describeUnfinishedStages(unfinishedStages))

  return {
    title: translate('stages.release.title'),
    body: paragraphs.join('\n\n'),
    confirmLabel: translate('stages.release.confirm'),
    cancelLabel: translate('stages.release.cancel'),
  }
}
