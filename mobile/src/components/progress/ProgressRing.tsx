import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Circle } from 'react-native-svg'

import { ProgressView, type ProgressProps } from '@/components/progress/ProgressView'
import { Text } from '@/components/Text'
import { fontFamilies } from '@/config/theme'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'

const SIZE = 76
const STROKE_WIDTH = 8
const CENTER = SIZE / 2
const RADIUS = (SIZE - STROKE_WIDTH) / 2
const CIRCUMFERENCE = 2 * Math.PI * RADIUS

const circleProps = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' }

export const ProgressRing = ({ percent, label, tone = 'primary' }: ProgressProps): ReactElement => {
  const { tones } = useTheme()

  return (
    <ProgressView percent={percent} label={label} style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={tones.neutral.tint} />
        {percent > 0 && (
          <Circle
            {...circleProps}
            stroke={tones[tone].color}
            strokeLinecap="round"
            strokeDasharray={[(CIRCUMFERENCE * percent) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <Text variant="heading" allowFontScaling={false} style={styles.percent}>
        {translate('common.percent', { percent })}
      </Text>
    </ProgressView>
  )
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  percent: { fontFamily: fontFamilies.bold },
})
