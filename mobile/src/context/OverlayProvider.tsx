import type { PropsWithChildren, ReactElement } from 'react'

import { TapBlocker } from '@/components/overlays/TapBlocker'
import { ToastHost } from '@/components/overlays/ToastHost'
import { ConfirmProvider } from '@/context/ConfirmContext'
import { SheetProvider } from '@/context/SheetContext'

/**
 * Stacks sheets, the confirm dialog and toasts above `children`, in that order. A sheet's content
 * can read only the contexts that enclose this provider.
 */
export const OverlayProvider = ({ children }: PropsWithChildren): ReactElement => (
  <>
    <ConfirmProvider>
      <SheetProvider>{children}</SheetProvider>
    </ConfirmProvider>
    <ToastHost />
    <TapBlocker />
  </>
)
