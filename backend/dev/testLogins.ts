const password = 'keyday-dev'

export const TEST_LOGINS = {
  buyer: { displayName: 'Erin Byrne', email: 'erin@keyday.test', password },
  adviser: { displayName: 'Tom Keane', email: 'tom@keyday.test', password },
  lawyer: { displayName: 'Priya Nair', email: 'priya@keyday.test', password },
  agent: { displayName: 'Jack O’Neill', email: 'jack@keyday.test', password },
}
