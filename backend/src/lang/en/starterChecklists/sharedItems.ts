import { countFromContract, countFromSettlement, defineTask } from './itemParts.js'

/** Items of several starters. Each has one title, so a second member's checklist leaves it out. */
export const sharedItems = {
  deposit: defineTask(
    'Buyer',
    countFromContract(5),
    'Pay the deposit',
    'Phone your lawyer on a number you already know to confirm the account. Never trust bank details in an email.',
  ),
  insurance: defineTask(
    'Buyer',
    countFromSettlement(-10),
    'Arrange home insurance',
    'Ask your lawyer which day cover must start. Your lender will usually want to see the policy.',
  ),
  signing: defineTask(
    'Buyer',
    countFromSettlement(-7),
    'Sign the mortgage and transfer papers',
    'Book a time with your lawyer, and bring photo ID. Some signatures need a witness.',
  ),
  balance: defineTask(
    'Buyer',
    countFromSettlement(-3),
    'Transfer the balance',
    'The settlement statement has the amount. Confirm the account by phone first, and check your bank’s daily limit.',
  ),
  walkThrough: defineTask(
    'Buyer',
    countFromSettlement(-2),
    'Do a final walk-through',
    'Check that the home is as you agreed, and that everything included is still there. Report problems the same day.',
  ),
  keys: defineTask(
    'Buyer',
    countFromSettlement(0),
    'Collect the keys',
    'Wait until your lawyer confirms that the purchase has settled.',
  ),
  survey: defineTask(
    'Buyer',
    countFromContract(2),
    'Book a survey',
    'A surveyor or building inspector checks the home for faults. The lender’s valuation does not.',
  ),
}
