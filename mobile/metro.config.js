const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Paper has an optional `require` of this 1.3 MB icon font. The app draws only Material Icons.
config.resolver.blockList = [/MaterialCommunityIcons/].concat(config.resolver.blockList)

module.exports = config
