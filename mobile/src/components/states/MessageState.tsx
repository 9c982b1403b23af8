import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { EmptyState } from '@/components/states/EmptyState'
import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { Action, IconName } from '@/types/ui'

export type MessageKind = 'error' | 'offline' | 'unavailable' | 'noResults'

interface MessageStateProps {
  kind: MessageKind
  title?: string
  body?: string
  onRetry?: () => unknown
  action?: Action
}

const symbols: Record<MessageKind, { icon: IconName; tone: Tone }> = {
  error: { icon: 'sync-problem', tone: 'danger' },
  offline: { icon: 'cloud-off', tone: 'warning' },
  unavailable: { icon: 'link-off', tone: 'neutral' },
  noResults: { icon: 'search-off', tone: 'primary' },
}

export const MessageState = ({
  kind,
  title = translate(`common.states.${kind}.title`),
  body = translate(`common.states.${kind}.body`),
  onRetry,
  action,
}: MessageStateProps): ReactElement => (
  <EmptyState
    illustration={<IconTile {...symbols[kind]} size={72} />}
    title={title}
    body={body}
    primaryAction={
      onRetry && { label: translate('common.retry'), icon: 'refresh', onPress: onRetry }
    }
    secondaryAction={action}
  />
)
