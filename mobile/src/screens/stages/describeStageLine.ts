import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { getRoleNoun } from '@/screens/members/roles'
import { getStageUrgency } from '@/screens/stages/getStageUrgency'
import type { Member, Settlement, Stage } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { createExcerpt } from '@/utils/excerpt'
import { joinList, preventLineBreaks } from '@/utils/text'

/** One sentence, of which `lead` is emphasized in `tone`. */
interface StageSentence {
  lead: string
  detail: string
  tone: Tone
}

const describeActors = (members: Member[], { ownerRole }: Stage, userId: string): string => {
  const names = listRoleMembers(members, ownerRole).map((member) =>
    member.userId === userId ? translate('stages.current.user') : member.shortName,
  )
  return names.length > 0
    ? translate('stages.current.actors', { names: joinList(names) })
    : translate('stages.current.vacantRole', { role: getRoleNoun(ownerRole) })
}

/** Tells the user with `userId` why `stage` is blocked, or else who acts on it and by when. */
export const describeStageLine = (
  settlement: Settlement,
  stage: Stage,
  userId: string,
  now: Date,
): StageSentence => {
  if (stage.status === 'Blocked') {
    return {
      lead: translate('stages.current.blockedTitle', { stage: stage.label }),
      detail: ` ${createExcerpt(stage.blockedReason ?? '')}`,
      tone: 'danger',
    }
  }

  const isOverdue = getStageUrgency(settlement, stage, now) === 'overdue'
  const parts = [describeActors(settlement.members, stage, userId)]
  if (stage.dueDate) {
    const date = formatDate(stage.dueDate, now)
    const key = isOverdue ? 'stages.current.overdue' : 'stages.current.due'
    parts.push(preventLineBreaks(translate(key, { date })))
  }

  return {
    lead: translate('stages.current.title', { stage: stage.label }),
    detail: parts.map((part) => `, ${part}`).join(''),
    tone: isOverdue ? 'danger' : 'primary',
  }
}
