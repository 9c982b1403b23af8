import { translate } from '@/lang/i18n'

/** Says when the other members learn of a status change: a queued one reaches them after a sync. */
export const describeMemberNotification = (isImmediate: boolean): string =>
  translate(
    isImmediate ? 'stages.memberNotification.immediate' : 'stages.memberNotification.afterSync',
  )
