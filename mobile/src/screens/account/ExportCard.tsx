import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { RowText } from '@/components/list/RowText'
import { OnlineButton } from '@/components/sync/OnlineButton'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useExportData } from '@/hooks/useAccount'
import { translate } from '@/lang/i18n'

export const ExportCard = (): ReactElement => {
  const exportData = useExportData()

  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon="inventory-2" />
        <RowText
          title={translate('account.export.title')}
          subtitle={translate('account.export.format')}
        />
      </View>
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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
})
