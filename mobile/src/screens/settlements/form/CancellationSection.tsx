import { useState, type ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { ReasonSheet } from '@/components/overlays/ReasonSheet'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useCancelSettlement } from '@/hooks/useSettlementMutations'
import { translate } from '@/lang/i18n'

interface CancellationSectionProps {
  settlementId: string
  onCancelled: () => void
}

export const CancellationSection = ({
  settlementId,
  onCancelled,
}: CancellationSectionProps): ReactElement => {
  const isOnline = useIsOnline()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const cancellation = useCancelSettlement(settlementId, {
    onSuccess: () => {
      setIsSheetVisible(false)
      onCancelled()
    },
  })

  return (
    <Section title={translate('settlements.cancellation.section')}>
      <RowGroup>
        <ListRow
          title={translate('settlements.cancellation.open')}
          titleTone="danger"
          subtitle={translate('settlements.cancellation.summary')}
          leading={<IconTile icon="block" tone="danger" />}
          disabled={!isOnline}
          onPress={() => setIsSheetVisible(true)}
          hasChevron
        />
      </RowGroup>
      <ReasonSheet
        isVisible={isSheetVisible}
        title={translate('settlements.cancellation.title')}
        body={translate('settlements.cancellation.body')}
        label={translate('settlements.cancellation.reason')}
        helperText={translate('settlements.cancellation.reasonHelp')}
        submitLabel={translate('settlements.cancellation.submit')}
        onSubmit={(reason, reportFailure) => cancellation.submit({ reason }, reportFailure)}
        onClose={() => setIsSheetVisible(false)}
        isDestructive
      />
    </Section>
  )
}
