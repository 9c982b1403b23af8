import type { ConfirmOptions } from '@/components/overlays/ConfirmDialog'
import { translate } from '@/lang/i18n'
import { describeMemberNotification } from '@/screens/stages/detail/describeMemberNotification'
import { isStageComplete } from '@/screens/stages/stageOrder'
import type { Stage } from '@/types/api'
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

export const buildReleaseConfirmation = (stages: Stage[], isOnline: boolean): ConfirmOptions => {
  const unfinishedStages = stages.filter(
    (stage) => stage.key !== 'FundsReleased' && !isStageComplete(stage),
  )
  const paragraphs = [`${translate('stages.release.body')} ${describeMemberNotification(isOnline)}`]
  if (unfinishedStages.length > 0) paragraphs.push(describeUnfinishedStages(unfinishedStages))

  return {
    title: translate('stages.release.title'),
    body: paragraphs.join('\n\n'),
    confirmLabel: translate('stages.release.confirm'),
    cancelLabel: translate('stages.release.cancel'),
  }
}
