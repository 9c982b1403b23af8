import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { BottomSheet, type SheetProps } from '@/components/overlays/BottomSheet'
import type { Action } from '@/types/ui'

export interface SheetAction extends Action {
  subtitle?: string
  isDestructive?: boolean
}

interface ActionSheetProps extends SheetProps {
  actions: readonly SheetAction[]
}

/** Calls `onClose` before the chosen action. */
export const ActionSheet = ({ actions, ...sheetProps }: ActionSheetProps): ReactElement => (
  <BottomSheet {...sheetProps} isFullBleed>
    {actions.map(({ label, subtitle, icon, isDestructive, disabled, onPress }) => (
      <ListRow
        key={label}
        title={label}
        subtitle={subtitle}
        titleTone={isDestructive ? 'danger' : undefined}
        leading={icon && <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />}
        disabled={disabled}
        onPress={() => {
          sheetProps.onClose()
          onPress()
        }}
      />
    ))}
  </BottomSheet>
)
