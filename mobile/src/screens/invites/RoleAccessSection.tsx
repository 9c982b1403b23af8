import type { ReactElement } from 'react'

import { IconTile } from '@/components/IconTile'
import { Section } from '@/components/layout/Section'
import { ListRow } from '@/components/list/ListRow'
import { RowGroup } from '@/components/list/RowGroup'
import { SectionFallback } from '@/components/sync/SectionFallback'
import { useDocumentTypes } from '@/hooks/useDocuments'
import { translate } from '@/lang/i18n'
import { getRoleNoun } from '@/screens/members/roles'
import type { DocumentTypeRule, Role } from '@/types/api'
import { joinList } from '@/utils/text'

interface RoleAccessSectionProps {
  role: Role
}

const formatTypes = (rules: DocumentTypeRule[]): string =>
  joinList(rules.map(({ type }) => translate(`documents.types.${type}`)))

export const RoleAccessSection = ({ role }: RoleAccessSectionProps): ReactElement => {
  const query = useDocumentTypes()
  const rules = query.data ?? []
  const visibleRules = rules.filter(({ defaultVisibleRoles }) => defaultVisibleRoles.includes(role))
  const hiddenRules = rules.filter((rule) => !visibleRules.includes(rule))

  return (
    <Section title={translate('members.invite.access', { role: getRoleNoun(role) })}>
      <SectionFallback query={query}>
        <RowGroup>
          <ListRow
            title={translate('members.invite.visibleTypes')}
            subtitle={formatTypes(visibleRules)}
            leading={<IconTile icon="visibility" tone="success" />}
          />
          {hiddenRules.length > 0 && (
            <ListRow
              title={translate('members.invite.hiddenTypes')}
              subtitle={formatTypes(hiddenRules)}
              leading={<IconTile icon="visibility-off" tone="neutral" />}
            />
          )}
          <ListRow
            title={translate('members.invite.sharedRecords')}
            subtitle={translate('members.invite.sharedRecordsList')}
            leading={<IconTile icon="group" />}
          />
        </RowGroup>
      </SectionFallback>
    </Section>
  )
}
