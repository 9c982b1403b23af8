import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { Touchable } from '@/components/buttons/Touchable'
import { Icon } from '@/components/Icon'
import { radii, spacing } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import type { Action } from '@/types/ui'

export const ShutterButton = (pressProps: Pick<Action, 'onPress' | 'disabled'>): ReactElement => {
  const { colors, tones } = useTheme()

  return (
    <Touchable
      {...pressProps}
      aria-label={translate('files.camera.shutter')}
      style={[styles.outerCircle, { borderColor: tones.primary.color }]}
    >
      <View style={[styles.innerCircle, { backgroundColor: tones.primary.color }]}>
        <Icon name="photo-camera" color={colors.onPrimary} size={26} />
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  outerCircle: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: spacing.xs,
    borderWidth: 3,
    borderRadius: radii.pill,
  },
  innerCircle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 60,
    borderRadius: radii.pill,
  },
})
