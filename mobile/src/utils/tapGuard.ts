import { Store } from '@/utils/Store'

/** A position in the app's root view. */
export interface Tap {
  x: number
  y: number
}

export const DOUBLE_TAP_MS = 500

/** Where `TapBlocker` intercepts touches. */
export const blockedTap = new Store<Tap | undefined>(undefined)

let recentTap: Tap | undefined
let expiryTimeout: ReturnType<typeof setTimeout> | undefined

const setRecentTap = (tap: Tap | undefined): void => {
  recentTap = tap
  blockedTap.setState(undefined)
}

/** Returns the last tap until it is `DOUBLE_TAP_MS` old. */
export const getRecentTap = (): Tap | undefined => recentTap

export const registerTap = (tap: Tap): void => {
  setRecentTap(tap)
  clearTimeout(expiryTimeout)
  expiryTimeout = setTimeout(() => setRecentTap(undefined), DOUBLE_TAP_MS)
}

/** Blocks touches at `tap` for as long as it is the recent tap. */
export const blockTap = (tap: Tap | undefined): void => {
  if (tap === recentTap) blockedTap.setState(tap)
}

/** Call it when a screen, sheet or dialog covers the control that was tapped. */
export const blockRecentTap = (): void => blockTap(recentTap)
