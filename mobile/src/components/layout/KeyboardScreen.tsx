import type { PropsWithChildren, ReactElement } from 'react'

import { KeyboardSafeView } from '@/components/layout/KeyboardSafeView'
import { Screen } from '@/components/layout/Screen'

export const KeyboardScreen = ({ children }: PropsWithChildren): ReactElement => (
  <Screen>
    <KeyboardSafeView>{children}</KeyboardSafeView>
  </Screen>
)
