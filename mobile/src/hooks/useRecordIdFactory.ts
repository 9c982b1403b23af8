import { hashKey } from '@tanstack/react-query'
import { useRef } from 'react'

import { useGateways } from '@/context/GatewaysContext'

/**
 * Returns a function that gives the id for a new record. Resubmitting the same `values` gives the
 * same id, so a retry after a lost response creates no duplicate.
 */
export const useRecordIdFactory = (): ((values: unknown) => string) => {
  const { crypto } = useGateways()
  const lastAttemptRef = useRef<{ hash: string; id: string }>(null)

  return (values) => {
    const hash = hashKey([values])
    if (lastAttemptRef.current?.hash !== hash)
      lastAttemptRef.current = { hash, id: crypto.createId() }
    return lastAttemptRef.current.id
  }
}
