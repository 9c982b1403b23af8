import type { ReactElement, ReactNode } from 'react'

import { RadioRow } from '@/components/list/RadioRow'
import { BottomSheet, type SheetProps } from '@/components/overlays/BottomSheet'
import type { Option, SelectionProps } from '@/types/ui'

export interface SheetOption<Value> extends Option<Value> {
  subtitle?: string
  leading?: ReactNode
}

interface OptionSheetProps<Value> extends SheetProps, SelectionProps<Value> {
  options: readonly SheetOption<Value>[]
}

/** Calls `onClose` before `onChange`. */
export const OptionSheet = <Value,>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement => (
  <BottomSheet {...sheetProps} isFullBleed>
    {options.map((option) => (
      <RadioRow
        key={String(option.value)}
        title={option.label}
        subtitle={option.subtitle}
        leading={option.leading}
        isSelected={option.value === value}
        onPress={() => {
          sheetProps.onClose()
          onChange(option.value)
        }}
      />
    ))}
  </BottomSheet>
)
