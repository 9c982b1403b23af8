import type { QueryState } from '@/hooks/queryState'
import { useSettlements } from '@/hooks/useSettlements'

/** Whether the user has any settlement. It is `false` only once both lists have loaded. */
export const useHasSettlements = (): QueryState<boolean> => {
  const lists = [useSettlements('Active'), useSettlements('Closed')]
  const hasSettlements = lists.some(({ data = [] }) => data.length > 0)
  const unloadedList = lists.find(({ status }) => status !== 'ready')

  const refetch = async (): Promise<void> => {
    await Promise.all(lists.map((list) => list.refetch()))
  }

  return unloadedList && !hasSettlements
    ? { status: unloadedList.status, data: undefined, refetch }
    : { status: 'ready', data: hasSettlements, refetch }
}
