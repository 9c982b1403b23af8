import { NavigationContainerRefContext } from '@react-navigation/native'
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'

import { ConfirmDialog, type ConfirmOptions } from '@/components/overlays/ConfirmDialog'
import { Underlay } from '@/components/overlays/Underlay'

type Confirm = (options: ConfirmOptions) => Promise<boolean>

interface ConfirmRequest {
  options: ConfirmOptions
  resolve: (isConfirmed: boolean) => void
}

const ConfirmContext = createContext<Confirm | null>(null)

export const ConfirmProvider = ({ children }: PropsWithChildren): ReactElement => {
  const navigation = useContext(NavigationContainerRefContext)
  const [request, setRequest] = useState<ConfirmRequest | null>(null)

  const confirm = useCallback<Confirm>(
    (options) => new Promise((resolve) => setRequest({ options, resolve })),
    [],
  )

  // A request that is replaced before it is answered resolves as cancelled.
  useEffect(() => () => request?.resolve(false), [request])

  // A dialog closes with its screen, as when the session ends or access to a settlement is lost.
  useEffect(() => {
    if (!request || !navigation) return undefined
    const routeKey = navigation.getCurrentRoute()?.key

    return navigation.addListener('state', () => {
      if (navigation.getCurrentRoute()?.key !== routeKey) setRequest(null)
    })
  }, [navigation, request])

  const answerRequest = (isConfirmed: boolean): void => {
    request?.resolve(isConfirmed)
    setRequest(null)
  }

  return (
    <ConfirmContext value={confirm}>
      <Underlay isCovered={request !== null}>{children}</Underlay>
      {request && <ConfirmDialog {...request.options} onAnswer={answerRequest} />}
    </ConfirmContext>
  )
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export const useConfirm = (): Confirm => {
  const confirm = useContext(ConfirmContext)
  if (!confirm) throw new Error('useConfirm requires a ConfirmProvider ancestor')

  return confirm
}
