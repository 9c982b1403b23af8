import { millisecondsInMinute } from 'date-fns/constants'
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { AppState } from 'react-native'

const ClockContext = createContext<Date | null>(null)

/** Updates the time at the start of each minute, and when the app returns to the foreground. */
export const ClockProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [now, setNow] = useState(() => new Date())

  useEffect(() => {
    const delay = millisecondsInMinute - (now.getTime() % millisecondsInMinute)
    const timeout = setTimeout(() => setNow(new Date()), delay)

    return () => clearTimeout(timeout)
  }, [now])

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') setNow(new Date())
    })

    return () => subscription.remove()
  }, [])

  return <ClockContext value={now}>{children}</ClockContext>
}

/** Returns the time for display, which is up to a minute old. */
export const useNow = (): Date => {
  const now = useContext(ClockContext)
  if (!now) throw new Error('useNow requires a ClockProvider ancestor')

  return now
}
