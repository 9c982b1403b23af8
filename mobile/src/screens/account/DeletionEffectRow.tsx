import { memo, type ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { ListRow } from '@/components/list/ListRow'
import type { DeletionEffect } from '@/screens/account/deletionSections'

export const DeletionEffectRow = memo(
  ({ icon, tone, title, description }: DeletionEffect): ReactElement => (
    <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={description} />
  ),
)
