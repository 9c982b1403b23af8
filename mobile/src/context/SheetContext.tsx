import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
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

/** Renders `children` in the `SheetProvider`. Screen readers reach only the topmost sheet. */
export const SheetPortal = ({ children }: PropsWithChildren): ReactElement => {
  const sheetId = useId()
  const stack = useContext(SheetContext)
  if (!stack) throw new Error('SheetPortal requires a SheetProvider ancestor')
  const { sheetIds, setSheetIds } = stack

  useLayoutEffect(() => {
    setSheetIds((ids) => [...ids, sheetId])
    return () => setSheetIds((ids) => ids.filter((id) => id !== sheetId))
  }, [setSheetIds, sheetId])

  return (
    <Portal>
      <Underlay isCovered={sheetIds.slice(0, -1).includes(sheetId)}>{children}</Underlay>
    </Portal>
  )
}
