import type { ReactElement } from 'react'

import { Button } from '@/components/buttons/Button'
import { BottomSheet } from '@/components/overlays/BottomSheet'
import type { DatePickerSheetProps } from '@/gateways/types'
import { translate } from '@/lang/i18n'

/** Full-bleed, since the iOS calendar needs the whole width of a 320-point screen. */
export const DatePickerSheet = ({
  label,
  onConfirm,
  onDismiss,
  children,
}: DatePickerSheetProps): ReactElement => (
  <BottomSheet
    isVisible
    isFullBleed
    title={label}
    onClose={onDismiss}
    footer={<Button label={translate('device.confirmDate')} onPress={onConfirm} />}
  >
    {children}
  </BottomSheet>
)
