import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { StyleSheet, View } from 'react-native'

import { Underlay } from '@/components/overlays/Underlay'

/** The content of each open sheet by id, topmost last. */
type Sheets = ReadonlyMap<string, ReactNode>

const SheetContext = createContext<Dispatch<SetStateAction<Sheets>> | null>(null)

/**
 * Hosts bottom sheets above `children`. They are portals because iOS cannot present a picker, a
 * dialog or a toast of the app's root view above a native modal.
 */
export const SheetProvider = ({ children }: PropsWithChildren): ReactElement => {
  const [sheets, setSheets] = useState<Sheets>(new Map())

  return (
    <SheetContext value={setSheets}>
      <Underlay isCovered={sheets.size > 0}>{children}</Underlay>
      {[...sheets].map(([sheetId, content], index) => (
        <View key={sheetId} style={StyleSheet.absoluteFill}>
          <Underlay isCovered={index < sheets.size - 1}>{content}</Underlay>
        </View>
      ))}
    </SheetContext>
  )
}

/** Renders `children` in the `SheetProvider`, above every sheet that mounted earlier. */
export const SheetPortal = ({ children }: PropsWithChildren): null => {
  const sheetId = useId()
  const setSheets = useContext(SheetContext)
  if (!setSheets) throw new Error('SheetPortal requires a SheetProvider ancestor')

  useLayoutEffect(
    () => setSheets((sheets) => new Map(sheets).set(sheetId, children)),
    [children, setSheets, sheetId],
  )

  // A separate effect, so that new `children` keep the sheet's position in the stack.
  useLayoutEffect(
    () => () => setSheets((sheets) => new Map([...sheets].filter(([id]) => id !== sheetId))),
    [setSheets, sheetId],
  )

  return null
}
