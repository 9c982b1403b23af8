import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { Portal } from 'react-native-paper'

import { Underlay } from '@/components/overlays/Underlay'

/** Counts a sheet as open until the returned function is called. */
type RegisterSheet = () => () => void

const SheetContext = createContext<RegisterSheet | null>(null)

/**
 * Hosts bottom sheets above `children`. They are portals because iOS cannot present a picker, a
 * dialog or a toast of the app's root view above a native modal.
 */
export const SheetProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [openSheetCount, setOpenSheetCount] = useState(0)

  const registerSheet = useCallback<RegisterSheet>(() => {
    setOpenSheetCount((count) => count + 1)

    return () => setOpenSheetCount((count) => count - 1)
  }, [])

  return (
    <SheetContext value={registerSheet}>
      <Portal.Host>
        <Underlay isCovered={openSheetCount > 0}>{children}</Underlay>
      </Portal.Host>
    </SheetContext>
  )
}

/** Hides the screens from screen readers while `isOpen` is true. */
export const useSheetRegistration = (isOpen: boolean): void => {
  const registerSheet = useContext(SheetContext)
  if (!registerSheet) throw new Error('useSheetRegistration requires a SheetProvider ancestor')

  useEffect(() => (isOpen ? registerSheet() : undefined), [isOpen, registerSheet])
}
