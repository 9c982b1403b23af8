import type { ReactElement } from 'react'

import { Avatar } from '@/components/Avatar'
import { findMemberRole } from '@/screens/members/memberLookup'
import type { Member, Person } from '@/types/api'

interface PersonAvatarProps {
  person: Person
  /** Supplies the role's colour. A former member is neutral. */
  members: readonly Member[]
  size?: number
}

export const PersonAvatar = ({ person, members, size }: PersonAvatarProps): ReactElement => (
  <Avatar name={person.displayName} role={findMemberRole(members, person.id)} size={size} />
)
