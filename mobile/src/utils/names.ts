const splitWords = (name: string): string[] => name.normalize().trim().split(/\s+/)

/** Returns the first character of the first and last words: "Erin Mary Byrne" gives "EB". */
export const getInitials = (name: string): string => {
  const [firstInitial = '', ...otherInitials] = splitWords(name).map((word) => [...word][0])

  return `${firstInitial}${otherInitials.pop() ?? ''}`.toUpperCase()
}
