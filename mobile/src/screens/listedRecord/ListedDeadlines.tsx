import type { ReactElement } from 'react'

import { Section } from '@/components/layout/Section'
import { RowGroup } from '@/components/list/RowGroup'
import { useNow } from '@/context/ClockContext'
import type { Syncable } from '@/offline/edits/types'
import { DeadlineRow } from '@/screens/deadlines/DeadlineRow'
import { buildDeadlineSections } from '@/screens/deadlines/deadlineSections'
import type { Deadline } from '@/types/api'

interface ListedDeadlinesProps {
  deadlines: readonly Syncable<Deadline>[]
}

/** Groups `deadlines` by day, since a `DeadlineRow` shows only the time. */
export const ListedDeadlines = ({ deadlines }: ListedDeadlinesProps): ReactElement[] => {
  const sections = buildDeadlineSections(deadlines, useNow()).filter(({ data }) => data.length > 0)

  return sections.map(({ key, title = '', tone, data }) => (
    <Section key={key} title={title} tone={tone}>
      <RowGroup>
        {data.map((deadline) => (
          <DeadlineRow key={deadline.id} deadline={deadline} />
        ))}
      </RowGroup>
    </Section>
  ))
}
