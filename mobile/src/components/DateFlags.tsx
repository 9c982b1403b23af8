import type { ReactElement } from 'react'
import { View } from 'react-native'

import { FootNote } from '@/components/FootNote'

interface DateFlagsProps {
  /** The result of `useDateFlags`. */
  flags: string[]
}

export const DateFlags = ({ flags }: DateFlagsProps): ReactElement | null =>
  flags.length === 0 ? null : (
    <View>
      {flags.map((flag) => (
        <FootNote key={flag} icon="warning" tone="warning" text={flag} />
      ))}
    </View>
  )
