import { ApiError } from '@/services/http/ApiError'

export interface TransferOptions {
  /** Receives a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void
  signal: AbortSignal
}

export const STALL_TIMEOUT_MS = 60_000

/** Runs a transfer of any duration, and aborts it once it reports no progress for the timeout. */
export const runWithStallTimeout = async <Result>(
  { signal, onProgress }: TransferOptions,
  transfer: (options: Required<TransferOptions>) => Promise<Result>,
): Promise<Result> => {
  if (signal.aborted) throw new ApiError('cancelled')

  const controller = new AbortController()
  const abortTransfer = (): void => controller.abort()
  let timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS)
  signal.addEventListener('abort', abortTransfer)

  const reportProgress = (fraction: number): void => {
    clearTimeout(timer)
    timer = setTimeout(abortTransfer, STALL_TIMEOUT_MS)
    onProgress?.(fraction)
  }

  try {
    return await transfer({ signal: controller.signal, onProgress: reportProgress })
  } catch (error) {
    if (signal.aborted) throw new ApiError('cancelled')
    throw controller.signal.aborted ? new ApiError('timeout') : error
  } finally {
    clearTimeout(timer)
  }
}
