import {
  countFromContract,
  countFromSettlement,
  defineStageDate,
  defineTask,
  markPrivate,
} from './itemParts.js'
import { sharedItems } from './sharedItems.js'

export const buyerItems = [
  defineTask(
    'Buyer',
    countFromContract(1),
    'Send the contract to your lawyer',
    'Ask them which dates and conditions you must meet, and correct the dates in Keyday to match.',
  ),
  defineTask(
    'Buyer',
    countFromContract(1),
    'Tell your lender that you have a contract',
    'Ask what they need for full approval, and how long it takes. Skip this if you have no mortgage.',
  ),
  sharedItems.survey,
  markPrivate(
    defineTask(
      'Buyer',
      countFromContract(3),
      'Gather your ID and bank statements',
      'You will usually need photo ID, proof of address, payslips and statements that show where your deposit came from.',
    ),
  ),
  sharedItems.deposit,
  defineTask(
    'Buyer',
    countFromContract(8),
    'Read the survey report',
    'Tell your lawyer straight away about anything that worries you.',
  ),
  defineTask(
    'Buyer',
    countFromContract(10),
    'Get your loan approved in writing',
    'If it looks like being late, tell your lawyer before the date in your contract.',
  ),
  defineStageDate('Adviser', countFromContract(10), 'FinanceCleared'),
  defineTask(
    'Buyer',
    countFromSettlement(-15),
    'Book the move',
    'Ask the movers what happens if the date changes. If you rent, ask your lawyer when it is safe to give notice.',
  ),
  sharedItems.insurance,
  sharedItems.signing,
  defineTask(
    'Buyer',
    countFromSettlement(-5),
    'Set up power, water and internet',
    'Have them start on settlement day, and redirect your post.',
  ),
  sharedItems.balance,
  sharedItems.walkThrough,
  sharedItems.keys,
]
