import type { ReactElement } from 'react'

import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useIsOnline } from '@/hooks/useIsOnline'
import { translate } from '@/lang/i18n'
import type { DocumentView } from '@/offline/cache/types'
import { buildHistory } from '@/screens/documents/detail/buildHistory'
import { StatusHistoryRow } from '@/screens/documents/detail/StatusHistoryRow'

interface StatusHistoryProps {
  document: DocumentView
  refetch: () => Promise<void>
}

export const StatusHistory = ({ document, refetch }: StatusHistoryProps): ReactElement => {
  const isOnline = useIsOnline()
  const entries = buildHistory(document.versions ?? [], document.reviews ?? [])

  return (
    <Section title={translate('documents.history.title')}>
      {entries.length === 0 ? (
        <SectionFallback
          query={{ status: isOnline ? 'loading' : 'offline', data: undefined, refetch }}
        />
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
