import type { ReactElement, ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import type { Tone } from '@/config/theme'

export interface ProgressProps {
  /** An integer from 0 to 100. */
  percent: number
  /** Names the measured quantity for screen readers. */
  label: string
  tone?: Tone
}

interface ProgressViewProps extends Omit<ProgressProps, 'tone'> {
  style: StyleProp<ViewStyle>
  children: ReactNode
}

/** Exposes `children` to screen readers as one progress indicator. */
export const ProgressView = ({ percent, label, ...viewProps }: ProgressViewProps): ReactElement => (
  <View
    {...viewProps}
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={percent}
  />
)
