import type { CardSection } from '@/components/list/CardSectionList'
import type { Tone } from '@/config/theme'
import { translate } from '@/lang/i18n'
import type { DeletionPreview } from '@/types/api'
import type { IconName } from '@/types/ui'

type Outcome = DeletionPreview['settlements'][number]['outcome']

export interface DeletionEffect {
  id: string
  icon: IconName
  tone: Tone
  title: string
  description: string
}

const listSettlementEffects = (preview: DeletionPreview, outcome: Outcome): DeletionEffect[] =>
  preview.settlements
    .filter((settlement) => settlement.outcome === outcome)
    .map(({ id, address, newOwner }) => ({
      id,
      icon: 'home',
      tone: outcome === 'Deleted' ? 'danger' : 'primary',
      title: address,
      description: translate(`account.deletion.outcomes.${outcome}`, {
        name: newOwner?.displayName,
      }),
    }))

const describeDocumentRemoval = ({ personalDocumentCount }: DeletionPreview): DeletionEffect => ({
  id: 'personalDocuments',
  icon: 'badge',
  tone: 'danger',
  title: translate('account.deletion.documentsTitle', { count: personalDocumentCount }),
  description: translate('account.deletion.documentsBody'),
})

/** Shared records are always listed, since settlements that the user has left still hold them. */
export const buildDeletionSections = (
  preview: DeletionPreview,
  removePersonalDocuments: boolean,
): CardSection<DeletionEffect>[] => [
  {
    key: 'removed',
    title: translate('account.deletion.removedSection'),
    data: [
      {
        id: 'account',
        icon: 'person',
        tone: 'danger',
        title: translate('account.deletion.accountTitle'),
        description: translate('account.deletion.accountBody'),
      },
      ...(removePersonalDocuments ? [describeDocumentRemoval(preview)] : []),
      ...listSettlementEffects(preview, 'Deleted'),
    ],
  },
  {
    key: 'retained',
    title: translate('account.deletion.retainedSection'),
    data: [
      {
        id: 'sharedRecords',
        icon: 'group',
        tone: 'primary',
        title: translate('account.deletion.sharedTitle'),
        description: translate(
          removePersonalDocuments
            ? 'account.deletion.sharedOtherBody'
            : 'account.deletion.sharedBody',
        ),
      },
      ...listSettlementEffects(preview, 'Transferred'),
      ...listSettlementEffects(preview, 'Left'),
    ],
  },
]
