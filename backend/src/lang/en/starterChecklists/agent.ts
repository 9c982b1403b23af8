import {
  countFromContract,
  countFromSettlement,
  defineStageDate,
  defineTask,
  markInspection,
} from './itemParts.js'
import { sharedItems } from './sharedItems.js'

export const agentItems = [
  defineTask(
    'Agent',
    countFromContract(1),
    'Send the contract to both lawyers',
    'Include the price, the dates, the conditions and what stays with the home.',
  ),
  sharedItems.survey,
  defineTask(
    'Agent',
    countFromContract(4),
    'Arrange access for the surveyor and valuer',
    'Agree the times with the seller, and with any tenant.',
  ),
  sharedItems.deposit,
  defineStageDate('Adviser', countFromContract(5), 'DepositPaid'),
  defineStageDate('Adviser', countFromContract(10), 'FinanceCleared'),
  defineTask(
    'Agent',
    countFromContract(11),
    'Update the seller on the conditions',
    'Ask the buyer’s lawyer which are met, and whether any needs more time.',
  ),
  defineStageDate('Lawyer', countFromContract(15), 'TitleSearch'),
  defineStageDate('Lawyer', countFromSettlement(-5), 'StatementIssued'),
  defineTask(
    'Agent',
    countFromSettlement(-5),
    'Confirm the seller’s moving date',
    'Remind them what must stay, and to leave every key, code and remote.',
  ),
  markInspection(sharedItems.walkThrough),
  defineStageDate('Agent', countFromSettlement(-2), 'Inspection'),
  defineTask(
    'Agent',
    countFromSettlement(-1),
    'Take the meter readings',
    'Photograph each meter, and send the readings to the buyer and the seller.',
  ),
  defineTask(
    'Agent',
    countFromSettlement(0),
    'Release the keys',
    'Wait until the seller’s lawyer confirms that the money has arrived.',
  ),
  defineStageDate('Lawyer', countFromSettlement(0), 'FundsReleased'),
]
