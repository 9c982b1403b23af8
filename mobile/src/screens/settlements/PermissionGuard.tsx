import { useNavigation } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ScrollScreen } from '@/components/layout/ScrollScreen'
import { EmptyState } from '@/components/states/EmptyState'
import { QueryScreen } from '@/components/sync/QueryScreen'
import { useSettlement } from '@/hooks/useSettlements'
import { translate } from '@/lang/i18n'
import type { Settlement } from '@/types/api'

interface PermissionGuardProps {
  settlementId: string
  permission: keyof Settlement['permissions']
  forbiddenTitle: string
  forbiddenBody: string
  children: (settlement: Settlement) => ReactElement
}

/**
 * Loads a form's settlement. A form that has opened stays open, with its text, if another member's
 * change removes `permission`. The server then refuses its submission with the reason.
 */
export const PermissionGuard = ({
  settlementId,
  permission,
  forbiddenTitle,
  forbiddenBody,
  children,
}: PermissionGuardProps): ReactElement => {
  const navigation = useNavigation()
  const query = useSettlement(settlementId)
  const [hasOpened, setHasOpened] = useState(false)
  if (query.data?.permissions[permission] && !hasOpened) setHasOpened(true)

  return (
    <QueryScreen query={query}>
      {(settlement) =>
        hasOpened ? (
          children(settlement)
        ) : (
          <ScrollScreen>
            <EmptyState
              illustration={<IconTile icon="lock" tone="neutral" size={72} />}
              title={forbiddenTitle}
              body={forbiddenBody}
              secondaryAction={{
                label: translate('settlements.goBack'),
                onPress: navigation.goBack,
              }}
            />
          </ScrollScreen>
        )
      }
    </QueryScreen>
  )
}
