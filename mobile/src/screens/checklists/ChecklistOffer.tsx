import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'

import { Notice } from '@/components/Notice'
import { useDoneTasks } from '@/hooks/useTasks'
import { translate } from '@/lang/i18n'
import type { RootNavigation } from '@/navigation/types'

interface ChecklistOfferProps {
  settlementId: string
}

/** For a settlement without open tasks. It renders nothing if that settlement has done ones. */
export const ChecklistOffer = ({ settlementId }: ChecklistOfferProps): ReactElement | null => {
  const navigation = useNavigation<RootNavigation>()
  const doneTasks = useDoneTasks(settlementId).data
  if (doneTasks?.length !== 0) return null

  return (
    <Notice
      tone="primary"
      icon="checklist"
      title={translate('checklists.offer.title')}
      body={translate('checklists.offer.body')}
      actionPosition="below"
      action={{
        label: translate('checklists.title'),
        onPress: () => navigation.navigate('AddChecklist', { settlementId }),
      }}
    />
  )
}
