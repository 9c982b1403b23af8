import { translate } from '../lang/i18n.js'
import type { StageRow } from '../models/stages.js'
import { requireMember, type Access } from '../rules/access.js'
import { getLastWorkingDayAlertTime } from '../rules/alertTimes.js'
import {
  getStageEditorIds,
  getStagePermissions,
  getStageSchedulerIds,
  STAGE_RULES,
} from '../rules/stages.js'
import type { Stage, StageKey } from '../schemas/stages.js'
import { presentPerson } from './people.js'

const alternativesFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' })

export const getStageLabel = (key: StageKey): string => translate(`labels.stages.${key}`)

export const presentStage = (access: Access, stage: StageRow): Stage => ({
  label: getStageLabel(stage.key),
  linkedDocType: STAGE_RULES[stage.key].linkedDocType,
  lastWorkingDayAlertAt: stage.dueAt && getLastWorkingDayAlertTime(stage.dueAt, access.settlement),
  editorIds: getStageEditorIds(access, stage),
  schedulerIds: getStageSchedulerIds(access),
  permissions: getStagePermissions(access, stage),
  ...stage,
})

/** Names the stage that must come first, and who can complete it. */
export const describePendingStage = (access: Access, stage: StageRow): string => {
  const editorIds = getStageEditorIds(access, stage)
  const names = editorIds
    .filter((editorId) => editorId !== access.userId)
    .map(
      (editorId) =>
        presentPerson(
          editorId,
          requireMember(access, editorId).displayName,
          access.settlement.namesakeIds,
        ).shortName,
    )
  if (editorIds.includes(access.userId)) names.unshift(translate('labels.youAsActor'))

  return translate('errorDetails.pendingStage', {
    stage: getStageLabel(stage.key),
    names: alternativesFormat.format(names),
  })
}
