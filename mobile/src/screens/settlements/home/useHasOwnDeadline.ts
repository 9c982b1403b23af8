import { useDeadlines } from '@/hooks/useDeadlines'

/** Whether the user has a task or stage deadline in `settlementId`. */
export const useHasOwnDeadline = (settlementId: string): boolean => {
  const deadlines = useDeadlines('Responsible').data ?? []

  return deadlines.some(
    (deadline) => deadline.settlementId === settlementId && deadline.kind !== 'Settlement',
  )
}
