import { useEffect, useRef, useState } from 'react'

import type { ServerMutation } from '@/hooks/useServerMutation'
import type { TransferOptions } from '@/services/http/stallTimeout'

interface TransferControls {
  /** A fraction from 0 to 1. */
  progress: number
  /** A cancelled transfer shows no error. Unmounting also cancels. */
  cancel: () => void
}

export type Transfer<Variables> = ServerMutation<Variables> & TransferControls

export const useTransferControls = (): TransferControls & {
  startTransfer: () => TransferOptions
} => {
  const [progress, setProgress] = useState(0)
  const controllerRef = useRef<AbortController>(null)

  useEffect(() => () => controllerRef.current?.abort(), [])

  const startTransfer = (): TransferOptions => {
    controllerRef.current = new AbortController()
    setProgress(0)
    return { signal: controllerRef.current.signal, onProgress: setProgress }
  }
  return { progress, cancel: () => controllerRef.current?.abort(), startTransfer }
}
