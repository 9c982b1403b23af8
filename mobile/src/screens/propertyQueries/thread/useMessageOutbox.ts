import { useState } from 'react'

import { useGateways } from '@/context/GatewaysContext'
import { useSendQueryMessage, type OutgoingMessage } from '@/hooks/usePropertyQueries'
import type { PropertyQuery, QueryMessage } from '@/types/api'
import { hideToast } from '@/utils/toast'

export interface UnsentMessage extends OutgoingMessage {
  hasFailed: boolean
}

export interface MessageOutbox {
  /** Newest first. */
  unsentMessages: UnsentMessage[]
  sendMessage: (body: string) => void
  /** Reuses the message's id, so the server stores it once. */
  retryMessage: (message: OutgoingMessage) => void
  discardMessage: (message: OutgoingMessage) => void
}

/** Holds each reply until it appears in `sentMessages`, which it also does after a lost response. */
export const useMessageOutbox = (
  propertyQuery: PropertyQuery,
  sentMessages: readonly QueryMessage[] = [],
): MessageOutbox => {
  const { crypto } = useGateways()
  const [messages, setMessages] = useState<UnsentMessage[]>([])

  const setHasFailed = (id: string, hasFailed: boolean): void =>
    setMessages((rows) => rows.map((row) => (row.id === id ? { ...row, hasFailed } : row)))

  const removeMessage = (id: string): void =>
    setMessages((rows) => rows.filter((row) => row.id !== id))

  const { submit } = useSendQueryMessage(propertyQuery.settlementId, propertyQuery.id, {
    onSuccess: ({ id }) => removeMessage(id),
    onError: (_error, { id }) => {
      setHasFailed(id, true)
      return false
    },
  })

  return {
    unsentMessages: messages.filter(({ id }) => !sentMessages.some((sent) => sent.id === id)),
    sendMessage: (body) => {
      const id = crypto.createId()
      setMessages((rows) => [{ id, body, hasFailed: false }, ...rows])
      void submit({ id, body })
    },
    retryMessage: ({ id, body }) => {
      hideToast()
      setHasFailed(id, false)
      void submit({ id, body })
    },
    discardMessage: ({ id }) => {
      hideToast()
      removeMessage(id)
    },
  }
}
