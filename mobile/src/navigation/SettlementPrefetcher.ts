import { useActivity } from '@/hooks/useActivity'
import { useDocuments, useDocumentTypes } from '@/hooks/useDocuments'
import { usePropertyQueries } from '@/hooks/usePropertyQueries'
import { useDoneTasks, useOpenTasks } from '@/hooks/useTasks'

interface SettlementPrefetcherProps {
  settlementId: string
}

/**
 * Keeps every tab's data loaded while a settlement is open, so that it is saved for offline use.
 * As a component of its own, it re-renders nothing else when that data changes.
 */
export const SettlementPrefetcher = ({ settlementId }: SettlementPrefetcherProps): null => {
  useOpenTasks(settlementId)
  useDoneTasks(settlementId)
  useDocuments(settlementId)
  useDocumentTypes()
  usePropertyQueries(settlementId, { resolved: false })
  useActivity(settlementId)

  return null
}
