import type { ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import type { Member, Person } from '@/types/api'

interface PersonAvatarProps {
  person: Person
  /** Supplies the role's colour. A former member is neutral. */
  members: readonly Member[]
  size?: number
}

export const PersonAvatar = ({ person, members, size }: PersonAvatarProps): ReactElement => (
  <Avatar
    name={person.displayName}
    role={members.find(({ userId }) => userId === person.id)?.role}
    size={size}
  />
)
