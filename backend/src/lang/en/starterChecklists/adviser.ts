import {
  countFromContract,
  countFromSettlement,
  defineRequest,
  defineStageDate,
  defineTask,
  markPrivate,
} from './itemParts.js'
import { sharedItems } from './sharedItems.js'

export const adviserItems = [
  defineRequest(
    'Identity',
    countFromContract(2),
    'Photo ID for the lender',
    'A passport or driving licence that is in date, for each borrower.',
  ),
  defineRequest(
    'Other',
    countFromContract(2),
    'Recent payslips',
    'Your last three, showing your name and your employer’s. If you work for yourself, send your latest accounts.',
  ),
  defineRequest(
    'DepositProof',
    countFromContract(2),
    'Savings statements',
    'Every page, showing how your deposit built up. If part is a gift, add a letter from the giver.',
  ),
  markPrivate(
    defineTask(
      'Adviser',
      countFromContract(3),
      'Submit the full loan application',
      'Include the contract, and tell the lender the finance date.',
    ),
  ),
  defineTask(
    'Adviser',
    countFromContract(4),
    'Order the valuation',
    'Give the valuer the agent’s details for access.',
  ),
  markPrivate(
    defineTask(
      'Adviser',
      countFromContract(8),
      'Chase the lender’s decision',
      'If approval may be late, tell the lawyer now, so that they can ask for more time.',
    ),
  ),
  defineTask(
    'Adviser',
    countFromContract(10),
    'Confirm loan approval to the lawyer',
    'Upload the offer, and point out its conditions and expiry date.',
  ),
  defineStageDate('Adviser', countFromContract(10), 'FinanceCleared'),
  markPrivate(
    defineTask(
      'Buyer',
      countFromContract(12),
      'Read and sign the loan offer',
      'Check the amount, rate and repayments. Ask your adviser about anything that is unclear before you sign.',
    ),
  ),
  markPrivate(
    defineTask(
      'Buyer',
      countFromSettlement(-15),
      'Arrange any life cover the lender needs',
      'Your loan offer says whether you need it. Apply early, because medical checks take time.',
    ),
  ),
  sharedItems.insurance,
  markPrivate(
    defineTask(
      'Buyer',
      countFromSettlement(-7),
      'Set up your loan repayments',
      'Complete the lender’s payment form. Avoid new borrowing until you have settled.',
    ),
  ),
  defineTask(
    'Adviser',
    countFromSettlement(-5),
    'Confirm the lender is ready to pay',
    'Check that each condition is met, and that the offer is still valid on settlement day.',
  ),
]
