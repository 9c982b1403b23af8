import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/buttons/Button'
import { IconTile } from '@/components/IconTile'
import { Card } from '@/components/layout/Card'
import { Columns } from '@/components/layout/Columns'
import { Text } from '@/components/Text'
import { sizes, spacing } from '@/config/theme'
import { useConfirm } from '@/context/ConfirmContext'
import { translate } from '@/lang/i18n'
import type { Action, IconName } from '@/types/ui'
import { joinLabels } from '@/utils/text'

interface NotSavedCardProps {
  icon: IconName
  title: string
  subtitle: string
  /** Omit it when the change can no longer be saved. */
  saveAction?: Action
  /** Called after a confirmation. */
  onDiscard: () => void
  children?: ReactNode
}

export const NotSavedCard = ({
  icon,
  title,
  subtitle,
  saveAction,
  onDiscard,
  children,
}: NotSavedCardProps): ReactElement => {
  const confirm = useConfirm()
  const discardLabel = translate('notSaved.actions.discard')

  const confirmDiscard = async (): Promise<void> => {
    const isConfirmed = await confirm({
      title: translate('notSaved.discard.title'),
      body: translate('notSaved.discard.body'),
      confirmLabel: translate('notSaved.discard.confirm'),
      isDestructive: true,
    })
    if (isConfirmed) onDiscard()
  }

  return (
    <Card>
      <View style={styles.header}>
        <IconTile icon={icon} tone="warning" />
        <View style={styles.headerText}>
          <Text role="heading" variant="bodyStrong">
            {title}
          </Text>
          <Text variant="caption" tone="neutral">
            {subtitle}
          </Text>
        </View>
      </View>
      {children}
      <Columns>
        <Button
          variant="outlined"
          label={discardLabel}
          aria-label={joinLabels(discardLabel, title)}
          style={styles.button}
          onPress={confirmDiscard}
        />
        {saveAction && (
          <Button
            {...saveAction}
            aria-label={joinLabels(saveAction.label, title)}
            style={styles.button}
          />
        )}
      </Columns>
    </Card>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.md },
  headerText: { flex: 1 },
  button: { minHeight: sizes.touchTarget },
})
