import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { DetailRow } from '@/components/list/DetailRow'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { useExportData } from '@/hooks/useAccount'
import { translate } from '@/lang/i18n'

export const ExportCard = (): ReactElement => {
  const exportData = useExportData()

  return (
    <Card>
      <DetailRow
        leading={<IconTile icon="inventory-2" />}
        title={translate('account.export.title')}
        subtitle={translate('account.export.format')}
      />
      <Text variant="caption" tone="neutral">
        {translate('account.export.body')}
      </Text>
      <OnlineButton
        icon="download"
        label={translate('account.export.submit')}
        isLoading={exportData.isPending}
        onPress={() => exportData.submit()}
      />
    </Card>
  )
}
