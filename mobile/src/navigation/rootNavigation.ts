import { CommonActions, createNavigationContainerRef, StackActions } from '@react-navigation/native'

import type { AlertTarget } from '@/gateways/types'
import type { RootStackParamList } from '@/navigation/types'
import type { RecordKind } from '@/types/api'

export interface RecordReference {
  settlementId: string
  refKind: RecordKind
  refId: string
  /** For a Settlement, the tab to open in place of Home. */
  tab?: 'Tasks'
}

type RootRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] }
}[keyof RootStackParamList]

/** For navigating from outside a screen. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>()

const hasIdParam = (route: { params?: object }, id: string): boolean =>
  Object.values(route.params ?? {}).includes(id)

const getRecordRoute = ({ settlementId, refKind, refId, tab }: RecordReference): RootRoute => {
  switch (refKind) {
    case 'Task':
      return { name: 'TaskDetail', params: { settlementId, taskId: refId } }
    case 'Stage':
      return { name: 'StageDetail', params: { settlementId, stageId: refId } }
    case 'Document':
      return { name: 'DocumentDetail', params: { settlementId, documentId: refId } }
    case 'Query':
      return { name: 'PropertyQueryThread', params: { settlementId, queryId: refId } }
    case 'Member':
      return { name: 'Members', params: { settlementId } }
    case 'Settlement':
      return { name: 'Settlement', params: { settlementId, screen: tab ?? 'SettlementHome' } }
  }
}

export const isRecordOpen = (reference: RecordReference): boolean => {
  const topRoute = navigationRef.getRootState()?.routes.at(-1)
  // All members of a settlement share one screen.
  const id = reference.refKind === 'Member' ? reference.settlementId : reference.refId
  return topRoute?.name === getRecordRoute(reference).name && hasIdParam(topRoute, id)
}

/** Opens the record's screen above the current one, unless it is the current one. */
export const openRecord = (reference: RecordReference): void => {
  const { name, params } = getRecordRoute(reference)

  navigationRef.dispatch(
    isRecordOpen(reference)
      ? CommonActions.navigate(name, params)
      : StackActions.push(name, params),
  )
}

export const openAlertTarget = (target: AlertTarget): void => {
  switch (target.kind) {
    case 'Record':
      return openRecord(target)
    case 'MyDeadlines':
      return navigationRef.navigate(
        'Home',
        { tab: 'deadlines', involvement: target.involvement },
        { pop: true },
      )
    case 'Notifications':
      return navigationRef.navigate('Notifications', undefined, { pop: true })
  }
}

/** Uses a reset, which a form's discard guard does not block. */
export const closeSettlementRoutes = (settlementId: string): void => {
  const state = navigationRef.isReady() && navigationRef.getRootState()
  if (!state) return

  const routes = state.routes.filter((route) => !hasIdParam(route, settlementId))
  if (routes.length === state.routes.length) return
  navigationRef.resetRoot({ ...state, routes, index: routes.length - 1 })
}
