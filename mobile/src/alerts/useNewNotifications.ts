import {
  emptyLog,
  isPresentable,
  listUnpresentedNotifications,
  recordPresented,
} from '@/alerts/presentationLog'
import { useUser } from '@/context/SessionContext'
import { useNotifications } from '@/hooks/useNotifications'
import { useStoredValue } from '@/hooks/useStoredValue'
import type { Notification } from '@/types/api'

/** Notifications this close in time arrive together. The server's alert job runs every 500 ms. */
export const BURST_MS = 1500

interface NewNotifications {
  /** The ids of the new notifications as one string, for an effect's dependency list. */
  serializedNewIds: string
  /** Whether new notifications fill the loaded pages, so that the server may have more. */
  isTruncated: boolean
  /** Logs all new notifications, and returns those that are neither turned off nor resolved. */
  takeNotifications: () => Notification[]
}

/** Tracks the unread notifications that no toast has shown. */
export const useNewNotifications = (): NewNotifications => {
  const { notifPrefs } = useUser()
  const { data: unread = [], hasMore } = useNotifications({ isUnread: true })
  const [log, saveLog] = useStoredValue('toastLog', emptyLog)
  const newNotifications = log ? listUnpresentedNotifications(log, unread) : []

  return {
    serializedNewIds: newNotifications.map(({ id }) => id).join(),
    isTruncated: hasMore && newNotifications.length === unread.length,
    takeNotifications: () => {
      if (log) saveLog(recordPresented(log, unread, hasMore))

      return newNotifications.filter((notification) => isPresentable(notification, notifPrefs))
    },
  }
}
