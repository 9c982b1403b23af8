import type { ReactElement } from 'react'
import { ActivityIndicator, View, type ViewProps } from 'react-native'

import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

/** The view carries the label, because the native `ActivityIndicator` ignores `aria-*` props. */
export const Spinner = ({ style }: Pick<ViewProps, 'style'>): ReactElement => {
  const { tones } = useTheme()

  return (
    <View accessible aria-busy aria-label={translate('common.loading')} style={style}>
      <ActivityIndicator color={tones.primary.color} />
    </View>
  )
}
