import type { Control, FieldPath, FieldValues, UseControllerProps } from 'react-hook-form'

export interface FieldProps<Values extends FieldValues, Name extends FieldPath<Values>> {
  control: Control<Values>
  name: Name
  rules?: UseControllerProps<Values, Name>['rules']
  label: string
  /** Shown below the field while it has no error. */
  helperText?: string
  disabled?: boolean
}
