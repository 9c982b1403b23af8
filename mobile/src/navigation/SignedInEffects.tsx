/**
 * Runs the notification toasts and device alerts from sign-in to sign-out. It mounts after the
 * navigator, so its effects can open a screen.
 */
export const SignedInEffects = (): null => null
