import type { ReactElement } from 'react'

import { KeyboardScreen } from '@/components/layout/KeyboardScreen'
import { ScrollScreen, type ScrollScreenProps } from '@/components/layout/ScrollScreen'

/** A `ScrollScreen` whose focused input and footer stay above the keyboard. */
export const FormScreen = (scrollScreenProps: ScrollScreenProps): ReactElement => (
  <KeyboardScreen>
    <ScrollScreen {...scrollScreenProps} />
  </KeyboardScreen>
)
