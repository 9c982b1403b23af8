import type { Notification, User } from '@/types/api'

/** Records which notifications a channel has already presented. */
export interface PresentationLog {
  /** A set and not a highest id, because notifications can commit out of id order. */
  ids: string[]
  /**
   * A notification created at or before this time counts as presented. It is the oldest `createdAt`
   * of an unread list that had more pages, since one alert stands for that whole list.
   */
  cutoff: string
}

export const emptyLog: PresentationLog = { ids: [], cutoff: '' }

const MAX_ID_COUNT = 500

/** False if the user has turned its kind off, or its deadline no longer applies. */
export const isPresentable = (
  { kind, resolution }: Notification,
  notifPrefs: User['notifPrefs'],
): boolean => !resolution && (kind === 'Critical' || notifPrefs[kind])

export const listUnpresentedNotifications = (
  log: PresentationLog,
  unread: Notification[],
): Notification[] => {
  const presentedIds = new Set(log.ids)

  return unread.filter(({ id, createdAt }) => !presentedIds.has(id) && createdAt > log.cutoff)
}

/** `hasMore` is whether the server has older unread notifications than those in `unread`. */
export const recordPresented = (
  log: PresentationLog,
  unread: Notification[],
  hasMore: boolean,
): PresentationLog => {
  const oldestTime = unread.at(-1)?.createdAt ?? ''

  return {
    ids: [...new Set([...unread.map(({ id }) => id), ...log.ids])].slice(0, MAX_ID_COUNT),
    cutoff: hasMore && oldestTime > log.cutoff ? oldestTime : log.cutoff,
  }
}
