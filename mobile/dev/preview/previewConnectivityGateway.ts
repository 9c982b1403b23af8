import type { ConnectivityGateway } from '@/gateways/types'

export const previewConnectivityGateway: ConnectivityGateway = {
  subscribe: (listener) => {
    const notifyListener = (): void => listener(navigator.onLine)
    window.addEventListener('online', notifyListener)
    window.addEventListener('offline', notifyListener)
    notifyListener()

    return () => {
      window.removeEventListener('online', notifyListener)
      window.removeEventListener('offline', notifyListener)
    }
  },
}
