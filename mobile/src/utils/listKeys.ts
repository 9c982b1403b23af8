/** Lists every member of a union, in order, from a record that the compiler keeps exhaustive. */
export const listKeys = <Key extends string>(record: Record<Key, unknown>): Key[] =>
  Object.keys(record) as Key[]
