import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react'
import { Portal } from 'react-native-paper'

import { Underlay } from '@/components/overlays/Underlay'

interface SheetStack {
  /** The open sheets, topmost last. */
  sheetIds: string[]
  setSheetIds: Dispatch<SetStateAction<string[]>>
}

const SheetContext = createContext<SheetStack | null>(null)

/**
 * Hosts bottom sheets above `children`. They are portals because iOS cannot present a picker, a
 * dialog or a toast of the app's root view above a native modal.
 */
export const SheetProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [sheetIds, setSheetIds] = useState<string[]>([])
  const stack = useMemo(() => ({ sheetIds, setSheetIds }), [sheetIds])

  return (
    <SheetContext value={stack}>
      <Portal.Host>
        <Underlay isCovered={sheetIds.length > 0}>{children}</Underlay>
      </Portal.Host>
    </SheetContext>
  )
}

/** Keeps a sheet on the stack while `isOpen` is true, and returns whether another is above it. */
export const useSheetRegistration = (isOpen: boolean): boolean => {
  const sheetId = useId()
  const stack = useContext(SheetContext)
  if (!stack) throw new Error('useSheetRegistration requires a SheetProvider ancestor')
  const { sheetIds, setSheetIds } = stack

  useEffect(() => {
    if (!isOpen) return undefined
    setSheetIds((ids) => [...ids, sheetId])

    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId))
  }, [isOpen, setSheetIds, sheetId])

  return sheetIds.slice(0, -1).includes(sheetId)
}
