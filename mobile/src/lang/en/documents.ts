export const documents = {
  types: {
    DepositProof: 'Proof of deposit',
    Identity: 'Identity',
    LoanOffer: 'Loan offer',
    TitleDeed: 'Title deed',
    Contract: 'Contract',
    SettlementStatement: 'Settlement statement',
    Other: 'Other',
  },
  statuses: {
    UnderReview: 'Under Review',
    RequiresUpdate: 'Requires Update',
    Verified: 'Verified',
  },
  version: 'Version %{version}',
  kilobytes: '%{size} KB',
  megabytes: '%{size} MB',
  downloadNamed: 'Download %{title}',
}
