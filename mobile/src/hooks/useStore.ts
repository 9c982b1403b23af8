import { useSyncExternalStore } from 'react'

import type { Store } from '@/utils/Store'

export const useStore = <State>(store: Store<State>): State =>
  useSyncExternalStore(store.subscribe, store.getState)
