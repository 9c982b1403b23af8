import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { TextButton } from '@/components/buttons/TextButton'
import { Touchable } from '@/components/buttons/Touchable'
import { getSurfaceStyle } from '@/components/styles'
import { Text } from '@/components/Text'
import { spacing } from '@/config/theme'
import { useGateways } from '@/context/GatewaysContext'
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useSetPropertyQueryResolved } from '@/hooks/usePropertyQueries'
import { useTheme } from '@/hooks/useTheme'
import { translate } from '@/lang/i18n'
import { SettlementLink } from '@/screens/tasks/SettlementLink'
import type { PropertyQuery, Settlement } from '@/types/api'
import { joinLabels } from '@/utils/text'
import { showSuccessToast } from '@/utils/toast'

interface ThreadHeaderProps {
  propertyQuery: PropertyQuery
  settlement: Settlement | undefined
}

/** Truncated to leave room for the messages, more so above the keyboard. A tap expands the title. */
export const ThreadHeader = ({ propertyQuery, settlement }: ThreadHeaderProps): ReactElement => {
  const theme = useTheme()
  const { device } = useGateways()
  const isOnline = useIsOnline()
  const [isExpanded, setIsExpanded] = useState(false)
  const isKeyboardVisible = useIsKeyboardVisible()
  const titleLineCount = isKeyboardVisible ? 1 : 2
  const { id, title, resolved, permissions } = propertyQuery
  const status = resolved ? 'resolved' : 'open'
  const statusText = translate(`propertyQueries.statuses.${status}`)
  const visibilityText = translate('propertyQueries.visibility')
  const resolverHint =
    permissions.canReply &&
    !permissions.canResolve &&
    translate(`propertyQueries.thread.resolverHint.${status}`)

  const resolution = useSetPropertyQueryResolved(id, {
    onSuccess: (_propertyQuery, isResolved) => {
      if (isResolved) void device.playCompletionHaptic()
      const titleKey = isResolved
        ? 'propertyQueries.thread.resolved'
        : 'propertyQueries.thread.reopened'
      showSuccessToast(translate(titleKey))
    },
  })

  return (
    <View style={[styles.header, getSurfaceStyle(theme)]}>
      <View style={styles.details}>
        <Touchable
          aria-label={joinLabels(title, statusText, visibilityText, resolverHint)}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.lines}
        >
          <Text variant="heading" numberOfLines={isExpanded ? undefined : titleLineCount}>
            {title}
          </Text>
          <Text variant="caption" tone="neutral">
            <Text variant="captionStrong" tone={resolved ? 'success' : 'neutral'}>
              {statusText}
            </Text>
            {` · ${visibilityText}`}
          </Text>
          {resolverHint && !isKeyboardVisible ? (
            <Text variant="caption" tone="neutral">
              {resolverHint}
            </Text>
          ) : null}
        </Touchable>
        {settlement && !isKeyboardVisible && <SettlementLink settlement={settlement} />}
      </View>
      {permissions.canResolve && (
        <TextButton
          label={translate(
            resolved ? 'propertyQueries.thread.reopen' : 'propertyQueries.thread.resolve',
          )}
          disabled={!isOnline || resolution.isPending}
          onPress={() => resolution.submit(!resolved)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
  },
  details: { flex: 1, paddingBottom: spacing.md },
  lines: { paddingTop: spacing.md },
})
