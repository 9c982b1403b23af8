import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'

export const PrivacyCentreRow = (): ReactElement => {
  const navigation = useNavigation<RootNavigation>()

  return (
    <ListRow
      leading={<IconTile icon="verified-user" tone="success" />}
      title={translate('account.privacy.title')}
      subtitle={translate('account.privacy.hint')}
      hasChevron
      onPress={() => navigation.navigate('PrivacyCentre', undefined, { pop: true })}
    />
  )
}
