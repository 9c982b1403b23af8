import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow, type ListRowProps } from '@/components/list/ListRow'
import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { LegalTextKey, RootNavigation } from '@/navigation/types'
import type { IconName } from '@/types/ui'

interface LegalTextRowProps {
  textKey: LegalTextKey
  subtitle?: ListRowProps['subtitle']
}

const iconTiles: Record<LegalTextKey, { icon: IconName; tone: Tone }> = {
  terms: { icon: 'description', tone: 'primary' },
  privacy: { icon: 'privacy-tip', tone: 'violet' },
  cookies: { icon: 'cookie', tone: 'warning' },
}

export const LegalTextRow = ({
  textKey,
  subtitle = translate(`legal.texts.${textKey}.hint`),
}: LegalTextRowProps): ReactElement => {
  const navigation = useNavigation<RootNavigation>()

  return (
    <ListRow
      leading={<IconTile {...iconTiles[textKey]} />}
      title={translate(`legal.texts.${textKey}.title`)}
      subtitle={subtitle}
      hasChevron
      onPress={() => navigation.navigate('LegalText', { textKey })}
    />
  )
}
