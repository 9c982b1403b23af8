import { screen } from '@testing-library/react-native'

import type { TaskDetail } from '@/types/api'

import { buildTask } from '../../../dev/server/builders'
import { pressButton } from '../../components/pressButton'
import { selectRadio } from '../../components/selectionControls'

/** Defaults to the Adviser's request to the Buyer for proof of deposit. */
export const buildRequest = (overrides: Partial<TaskDetail> = {}) =>
  buildTask({
    kind: 'DocumentRequest',
    linkedDocType: 'DepositProof',
    title: 'Send your bank statement',
    ...overrides,
  })

export const chooseType = async (label: string) => {
  await pressButton(/^Type/)
  await selectRadio(new RegExp(`^${label}`))
}

export const getRoleSwitch = (role: string) =>
  screen.getByRole('switch', { name: new RegExp(`^${role}`) })
