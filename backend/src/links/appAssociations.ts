import type { LinkSettings } from '../config/env.js'
import { APP_LINK_PREFIX } from './links.js'

// The files with which iOS and Android verify that the app may open this server's links.
// Each is undefined until the operator supplies the app's signing ids.

export const getIosAssociation = ({ IOS_APP_ID }: LinkSettings): object | undefined => {
  if (!IOS_APP_ID) return undefined
  const components = [{ '/': `${APP_LINK_PREFIX}*` }]
  return { applinks: { details: [{ appIDs: [IOS_APP_ID], components }] } }
}

export const getAndroidAssociation = (settings: LinkSettings): object | undefined => {
  if (!settings.ANDROID_APP_ID) return undefined
  const target = {
    namespace: 'android_app',
    package_name: settings.ANDROID_APP_ID,
    sha256_cert_fingerprints: settings.ANDROID_CERTIFICATE_FINGERPRINTS,
  }
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }]
}
