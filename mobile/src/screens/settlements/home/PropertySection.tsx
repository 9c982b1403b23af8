import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { TextButton } from '@/components/buttons/TextButton'
import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { useNow } from '@/context/ClockContext'
import { translate } from '@/lang/i18n'
import { CorrectDateButton } from '@/screens/settlements/home/CorrectDateButton'
import type { HomeNavigation, HomeSectionProps } from '@/screens/settlements/home/types'
import { getSettlementDate } from '@/screens/settlements/settlementStatus'
import { splitAddress } from '@/utils/address'
import { formatDate } from '@/utils/dateFormat'
import { formatMoney } from '@/utils/money'

const UNLIMITED_LINES = 0

export const PropertySection = ({ settlement }: HomeSectionProps): ReactElement => {
  const navigation = useNavigation<HomeNavigation>()
  const now = useNow()
  const { id: settlementId, address, price, currency, permissions } = settlement
  const { firstLine, locality } = splitAddress(address)

  const editAction = {
    label: translate('settlements.edit.title'),
    onPress: () => navigation.navigate('EditSettlement', { settlementId }),
  }

  return (
    <Section
      title={translate('settlements.home.property.title')}
      action={permissions.canEdit ? editAction : undefined}
    >
      <RowGroup>
        <ListRow
          title={firstLine}
          titleLineCount={UNLIMITED_LINES}
          subtitle={locality}
          leading={<IconTile icon="home" tone="neutral" />}
        />
        <ListRow
          title={
            price ? formatMoney(price, currency) : translate('settlements.home.property.noPrice')
          }
          subtitle={translate('settlements.home.property.price')}
          leading={<IconTile icon="sell" tone="neutral" />}
        />
        <ListRow
          title={formatDate(getSettlementDate(settlement), now)}
          subtitle={translate('settlements.home.property.date')}
          leading={<IconTile icon="event" tone="neutral" />}
          trailingControl={
            permissions.canReschedule ? (
              <TextButton
                label={translate('settlements.reschedule.open')}
                onPress={() => navigation.navigate('MoveSettlementDate', { settlementId })}
              />
            ) : (
              permissions.canCorrectSettledDate && <CorrectDateButton settlement={settlement} />
            )
          }
        />
      </RowGroup>
    </Section>
  )
}
