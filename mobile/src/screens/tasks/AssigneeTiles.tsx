import type { ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { ChoiceTiles } from '@/components/form/ChoiceTiles'
import { Section } from '@/components/layout/Section'
import { useUser } from '@/context/SessionContext'
import { translate } from '@/lang/i18n'
import type { Member } from '@/types/api'
import type { SelectionProps } from '@/types/ui'

interface AssigneeTilesProps extends SelectionProps<string> {
  members: readonly Member[]
}

/** Lists the user first. */
export const AssigneeTiles = ({ members, ...selectionProps }: AssigneeTilesProps): ReactElement => {
  const user = useUser()
  const isUser = ({ userId }: Member): boolean => userId === user.id
  const otherMembers = members.filter((member) => !isUser(member))

  return (
    <Section title={translate('tasks.form.assignTo')}>
      <ChoiceTiles
        {...selectionProps}
        label={translate('tasks.form.assignTo')}
        options={[...members.filter(isUser), ...otherMembers].map((member) => ({
          value: member.userId,
          label: isUser(member) ? translate('common.you') : member.shortName,
          leading: <Avatar name={member.displayName} role={member.role} />,
        }))}
      />
    </Section>
  )
}
