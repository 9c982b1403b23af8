import type MaterialIcons from '@expo/vector-icons/MaterialIcons'

export type IconName = keyof typeof MaterialIcons.glyphMap

export interface Action {
  label: string
  onPress: () => unknown
  icon?: IconName
  disabled?: boolean
}

export interface Option<Value> {
  value: Value
  label: string
}

/** The props of a controlled component that selects one option. */
export interface SelectionProps<Value> {
  value: Value | null | undefined
  onChange: (value: Value) => void
}
