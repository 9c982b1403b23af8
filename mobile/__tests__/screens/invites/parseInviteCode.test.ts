import { translate } from '@/lang/i18n'
import { parseInviteCode } from '@/screens/invites/parseInviteCode'

it.each(['K7M4XP', 'k7m-4xp', ' k7m 4xp\n', 'K 7 M 4 X P', 'k7m–4xp', '“k7m4xp”.', '\u200bk7m4xp'])(
  'accepts %j',
  (text) => {
    expect(parseInviteCode(text)).toBe('K7M4XP')
  },
)

it('finds the code in a shared message whose address resembles one', () => {
  const values = { role: 'lawyer', address: '3 QUAY STREET', code: 'K7M4XP', date: 'Fri 15 Jan' }

  expect(parseInviteCode(translate('members.openInvites.shareMessage', values))).toBe('K7M4XP')
})

it.each(['', 'K7M4X', 'K7M4XPQ', 'K7M/4X', 'please invite me'])('rejects %j', (text) => {
  expect(parseInviteCode(text)).toBeNull()
})
