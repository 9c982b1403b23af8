const mockStartActivity = jest.fn()

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: mockStartActivity }))
jest.mock('expo-file-system', () => ({
  File: class {
    contentUri = 'content://keyday/Deed.pdf'
  },
}))
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

const file = { uri: 'file:///cache/Deed.pdf', mimeType: 'application/pdf' }

const loadGateway = (platform: 'ios' | 'android') => {
  let gateway
  jest.isolateModules(() => {
    const property = jest.replaceProperty(
      jest.requireActual('react-native').Platform,
      'OS',
      platform,
    )
    gateway = jest.requireActual('@/gateways/pdfViewerGateway').pdfViewerGateway
    property.restore()
  })
  return gateway
}

it('draws the local file on iOS, in a web view that runs no script and loads no site', () => {
  expect(loadGateway('ios').PdfView({ file }).props).toMatchObject({
    source: { uri: file.uri },
    originWhitelist: ['file://*'],
    javaScriptEnabled: false,
  })
})

it('gives the system viewer on Android read access to a content URI', async () => {
  await loadGateway('android').openInSystemViewer(file)

  expect(mockStartActivity).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://keyday/Deed.pdf',
    type: 'application/pdf',
    flags: 1,
  })
})
