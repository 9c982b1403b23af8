import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'

import { ScreenFooter } from '@/components/layout/ScreenFooter'
import { anchorFooterHeight } from '@/utils/toast'

/** A `ScreenFooter` of buttons. Toasts appear above it, clear of the title at the screen's top. */
export const ActionFooter = ({ children }: PropsWithChildren): ReactElement => {
  const [height, setHeight] = useState(0)

  useFocusEffect(
    useCallback(() => {
      anchorFooterHeight.setState(height)
      return () => anchorFooterHeight.setState(0)
    }, [height]),
  )

  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <ScreenFooter>{children}</ScreenFooter>
    </View>
  )
}
