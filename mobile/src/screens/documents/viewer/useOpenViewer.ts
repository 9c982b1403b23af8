import { useNavigation } from '@react-navigation/native'

import type { RootNavigation } from '@/navigation/types'
import type { Document } from '@/types/api'

/** Returns a function that shows the newest version of `document` on the whole screen. */
export const useOpenViewer = ({ settlementId, id, version, title }: Document): (() => void) => {
  const navigation = useNavigation<RootNavigation>()

  return () =>
    navigation.navigate('DocumentViewer', { settlementId, documentId: id, version, title })
}
