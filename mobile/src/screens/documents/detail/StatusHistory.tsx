import type { ReactElement } from 'react'

import { FootNote } from '@/components/FootNote'
import { Card } from '@/components/layout/Card'
import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { Skeleton } from '@/components/states/Skeleton'
import { SkeletonRow } from '@/components/states/SkeletonRow'
import type { DocumentView } from '@/hooks/useDocuments'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import { buildHistory } from '@/screens/documents/detail/buildHistory'
import { StatusHistoryRow } from '@/screens/documents/detail/StatusHistoryRow'

interface StatusHistoryProps {
  document: DocumentView
}

export const StatusHistory = ({ document }: StatusHistoryProps): ReactElement => {
  const isOnline = useIsOnline()
  const entries = buildHistory(document.versions ?? [], document.reviews ?? [])

  const placeholder = isOnline ? (
    <Skeleton>
      <SkeletonRow />
    </Skeleton>
  ) : (
    <FootNote icon="cloud-off" text={translate('documents.history.offline')} />
  )

  return (
    <Section title={translate('documents.history.title')}>
      {entries.length === 0 ? (
        <Card>{placeholder}</Card>
      ) : (
        <RowGroup hasDividers={false}>
          {entries.map((entry, index) => (
            <StatusHistoryRow
              // Entries are only ever prepended, so the index from the end is stable.
              key={entries.length - index}
              document={document}
              entry={entry}
              isFirst={index === 0}
              isLast={index === entries.length - 1}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  )
}
