import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { spacing } from '@/config/theme'
import type { MessageEdit } from '@/offline/edits/types'
import { FailedMessageActions } from '@/screens/propertyQueries/thread/FailedMessageActions'
import { MessageBubble } from '@/screens/propertyQueries/thread/MessageBubble'
import { useDeliveryState } from '@/screens/propertyQueries/thread/useDeliveryState'

interface UnsentMessageRowProps {
  edit: MessageEdit
}

export const UnsentMessageRow = ({ edit }: UnsentMessageRowProps): ReactElement => {
  const { hasFailed, caption } = useDeliveryState()

  return (
    <View style={styles.row}>
      <MessageBubble body={edit.text} caption={caption} />
      {hasFailed && <FailedMessageActions edit={edit} />}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md },
})
