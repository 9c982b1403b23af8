import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import { listRoleMembers } from '@/screens/members/memberLookup'
import { formatAlternativeNames } from '@/screens/members/memberNames'
import { getRoleNoun } from '@/screens/members/roles'
import { getStageUrgency } from '@/screens/stages/getStageUrgency'
import type { Member, Settlement, Stage } from '@/types/api'
import { formatDate } from '@/utils/dateFormat'
import { createExcerpt } from '@/utils/excerpt'
import { joinList, preventLineBreaks } from '@/utils/text'

interface StageDescription {
  title: string
  body: string
  tone: Tone
}

const describeNextActor = (members: Member[], stage: Stage, userId: string): string => {
  const role = getRoleNoun(stage.ownerRole)
  const editorNames = formatAlternativeNames(members, stage.editorIds, userId)
  if (stage.blockedReason) {
    const reason = createExcerpt(stage.blockedReason)
    return translate('stages.current.blocked', { reason, names: editorNames })
  }

  const actors = listRoleMembers(members, stage.ownerRole)
  if (actors.length === 0) {
    return translate('stages.current.vacantRole', { role, names: editorNames })
  }

  const status = stage.status === 'InProgress' ? 'InProgress' : 'Pending'
  const subject = actors.some((actor) => actor.userId === userId) ? 'user' : 'members'

  return translate(`stages.current.${status}.${subject}`, {
    count: actors.length,
    names: joinList(actors.map(({ shortName }) => shortName)),
    role,
    goal: translate(`stages.descriptions.${stage.key}.goal`),
    activity: translate(`stages.descriptions.${stage.key}.activity`),
  })
}

/** Tells the user with `userId` who acts next on `stage`, and by when. */
export const describeCurrentStage = (
  settlement: Settlement,
  stage: Stage,
  userId: string,
  now: Date,
): StageDescription => {
  const isBlocked = stage.status === 'Blocked'
  const isOverdue = getStageUrgency(settlement, stage, now) === 'overdue'
  const sentences = [describeNextActor(settlement.members, stage, userId)]
  if (stage.dueDate) {
    const date = preventLineBreaks(formatDate(stage.dueDate, now))
    sentences.push(translate(isOverdue ? 'stages.current.overdue' : 'stages.current.due', { date }))
  }

  return {
    title: translate(isBlocked ? 'stages.current.blockedTitle' : 'stages.current.title', {
      stage: stage.label,
    }),
    body: sentences.join(' '),
    tone: isBlocked || isOverdue ? 'danger' : 'primary',
  }
}
