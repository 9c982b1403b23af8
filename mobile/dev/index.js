const { Platform } = require('react-native')

// Each set of gateways is loaded only where its libraries can run.
if (Platform.OS === 'web') require('./previewEntry')
else require('./phoneEntry')
