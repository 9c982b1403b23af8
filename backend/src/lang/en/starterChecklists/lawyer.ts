import {
  countFromContract,
  countFromSettlement,
  defineRequest,
  defineStageDate,
  defineTask,
  markPrivate,
} from './itemParts.js'
import { sharedItems } from './sharedItems.js'

export const lawyerItems = [
  defineRequest(
    'Identity',
    countFromContract(2),
    'Photo ID',
    'A passport or driving licence that is in date. Show the whole page, with all four corners.',
  ),
  defineRequest(
    'Identity',
    countFromContract(2),
    'Proof of address',
    'A recent utility bill or bank statement that shows your name and home address.',
  ),
  defineTask(
    'Buyer',
    countFromContract(3),
    'Sign and return the engagement letter',
    'It sets out what your lawyer will do and what it costs. Ask about anything that is unclear.',
  ),
  defineRequest(
    'DepositProof',
    countFromContract(3),
    'Proof of deposit',
    'Statements that show the deposit in your account and where it came from. If part is a gift, add a letter from the giver.',
  ),
  markPrivate(
    defineTask(
      'Lawyer',
      countFromContract(4),
      'Check identity and source of funds',
      'Finish your client checks before you accept any money.',
    ),
  ),
  sharedItems.deposit,
  defineStageDate('Adviser', countFromContract(5), 'DepositPaid'),
  defineRequest(
    'Other',
    countFromContract(7),
    'Survey report',
    'The full report from your surveyor or building inspector. Tell your lawyer about anything in it that worries you.',
  ),
  defineTask(
    'Lawyer',
    countFromContract(7),
    'Raise enquiries with the seller’s lawyer',
    'Cover title, boundaries, planning and anything that the survey found.',
  ),
  defineRequest(
    'LoanOffer',
    countFromContract(9),
    'Signed loan offer',
    'Every page of the lender’s offer, including its conditions.',
  ),
  defineTask(
    'Lawyer',
    countFromContract(10),
    'Confirm the finance condition',
    'Check the contract for the exact date and time. If the loan is not approved, ask for an extension before then.',
  ),
  defineStageDate('Adviser', countFromContract(10), 'FinanceCleared'),
  defineStageDate('Lawyer', countFromContract(15), 'TitleSearch'),
  defineTask(
    'Lawyer',
    countFromContract(15),
    'Report to the buyer on title',
    'Explain the search results, and any rights or restrictions, in plain words.',
  ),
  sharedItems.insurance,
  sharedItems.signing,
  defineTask(
    'Lawyer',
    countFromSettlement(-5),
    'Request the loan funds',
    'Check how much notice this lender needs, and that each of its conditions is met.',
  ),
  defineStageDate('Lawyer', countFromSettlement(-5), 'StatementIssued'),
  sharedItems.balance,
  sharedItems.walkThrough,
  defineTask(
    'Lawyer',
    countFromSettlement(-1),
    'Run the closing searches',
    'Check that nothing new is registered against the property or the seller.',
  ),
  sharedItems.keys,
  defineStageDate('Lawyer', countFromSettlement(0), 'FundsReleased'),
  defineTask(
    'Lawyer',
    countFromSettlement(5),
    'File the purchase tax return',
    'Check the filing and payment dates that apply to this property.',
  ),
  defineTask(
    'Lawyer',
    countFromSettlement(10),
    'Register the new owner',
    'Lodge the transfer and any mortgage, and tell the buyer when it is done.',
  ),
]
