import { useNow } from '@/context/ClockContext'
import { useUser } from '@/context/SessionContext'
import { useDocuments } from '@/hooks/useDocuments'
import { useRepliedQueryIds } from '@/hooks/useEdits'
import { usePropertyQueries } from '@/hooks/usePropertyQueries'
import { useOpenTasks } from '@/hooks/useTasks'
import { listNextSteps, type NextStep } from '@/screens/settlements/nextSteps/listNextSteps'
import type { Settlement } from '@/types/api'

export interface NextStepsState {
  /** Empty while a list is loading, so that the first step is not replaced a moment later. */
  steps: NextStep[]
  /** False if a list is not loaded, so that there may be other steps. */
  isComplete: boolean
  /** Whether a member needs the user's approval to see a document. */
  isApprovalPending: boolean
}

export const useNextSteps = (settlementId: string, settlement?: Settlement): NextStepsState => {
  const now = useNow()
  const userId = useUser().id
  const repliedIds = useRepliedQueryIds()
  const tasks = useOpenTasks(settlementId)
  const documents = useDocuments(settlementId)
  const queries = usePropertyQueries(settlementId, { resolved: false })

  const statuses = [tasks.status, documents.status, queries.status]
  if (!settlement || statuses.includes('loading')) {
    return { steps: [], isComplete: false, isApprovalPending: false }
  }

  const withheldFromIds = new Set(documents.data?.flatMap((document) => document.withheldFromIds))

  return {
    steps: listNextSteps({
      settlement,
      openTasks: tasks.data ?? [],
      documents: documents.data ?? [],
      openQueries: queries.data?.filter(({ id }) => !repliedIds.has(id)) ?? [],
      userId,
      now,
    }),
    isComplete: statuses.every((status) => status === 'ready') && !queries.hasMore,
    isApprovalPending:
      settlement.role === 'Buyer' &&
      settlement.members.some((member) => !member.isApproved && withheldFromIds.has(member.userId)),
  }
}
