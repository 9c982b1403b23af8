const path = require('node:path')

const { getConfig } = require('expo/config')

// Native builds start from the parent directory, so its plugins and identifiers are not inherited.
const { exp } = getConfig(path.resolve(__dirname, '..'), { skipPlugins: true })
const { name, slug, version, scheme, orientation, userInterfaceStyle } = exp

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../assets/icon.png' },
}
