import { createContext, useContext } from 'react'

export const ReducedMotionContext = createContext(false)

/** Returns whether the system's reduce-motion setting is on, from `ThemeProvider`. */
export const useReducedMotion = (): boolean => useContext(ReducedMotionContext)
