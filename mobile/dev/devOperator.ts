import type { Operator } from '@/gateways/types'

export const devOperator: Operator = { name: 'Keyday Ltd', email: 'privacy@keyday.example' }
