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

/** Lists the user first. Members who share a first name are shown by full name. */
export const AssigneeTiles = ({ members, ...selectionProps }: AssigneeTilesProps): ReactElement => {
  const user = useUser()
  const isUser = ({ userId }: Member): boolean => userId === user.id
  const otherMembers = members.filter((member) => !isUser(member))

  const getLabel = (member: Member): string => {
    if (isUser(member)) return translate('common.you')
    const sameNameCount = otherMembers.filter(
      ({ shortName }) => shortName === member.shortName,
    ).length

    return sameNameCount > 1 ? member.displayName : member.shortName
  }

  return (
    <Section title={translate('tasks.form.assignTo')}>
      <ChoiceTiles
        {...selectionProps}
        label={translate('tasks.form.assignTo')}
        options={[...members.filter(isUser), ...otherMembers].map((member) => ({
          value: member.userId,
          label: getLabel(member),
          leading: <Avatar name={member.displayName} role={member.role} />,
        }))}
      />
    </Section>
  )
}
