import { useFocusEffect } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { KeyboardScreen } from '@/components/layout/KeyboardScreen'
import { ScrollScreen, type ScrollScreenProps } from '@/components/layout/ScrollScreen'
import { registerOpenForm } from '@/utils/toast'

/** A `ScrollScreen` whose inputs are covered by neither the keyboard nor a notification's toast. */
export const FormScreen = (scrollScreenProps: ScrollScreenProps): ReactElement => {
  useFocusEffect(registerOpenForm)

  return (
    <KeyboardScreen>
      <ScrollScreen {...scrollScreenProps} />
    </KeyboardScreen>
  )
}
