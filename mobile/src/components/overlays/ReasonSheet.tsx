import type { ReactElement } from 'react'

import { ReasonForm, type ReasonFormProps } from '@/components/overlays/ReasonForm'

/** Prompts for text, starting from `defaultValue` each time. It stays open after `onSubmit`. */
export const ReasonSheet = (formProps: ReasonFormProps): ReactElement | null =>
  formProps.isVisible ? <ReasonForm {...formProps} /> : null
