import type { Unsubscribe } from '@/gateways/types'

/** An observable value outside React. Components read it through `useStore`. */
export class Store<State> {
  private readonly listeners = new Set<() => void>()

  constructor(private state: State) {}

  readonly getState = (): State => this.state

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  setState(state: State): void {
    if (state === this.state) return
    this.state = state
    this.listeners.forEach((listener) => listener())
  }
}
