const requests = []

globalThis.XMLHttpRequest = class {
  onloadend = null
  open = jest.fn()
  send = () => requests.push(this)
}

// axios looks for XMLHttpRequest when it is imported.
const { createServerGateway } = jest.requireActual('@/gateways/serverGateway')
const { createHttpClient } = jest.requireActual('@/services/http/createHttpClient')

it.each([
  { elapsedMs: 15_000, timeout: undefined, expectedKind: 'timeout' },
  { elapsedMs: 14_000, timeout: undefined, expectedKind: 'network' },
  { elapsedMs: 60_000, timeout: 0, expectedKind: 'network' },
])(
  'reads an XHR error after $elapsedMs ms with timeout=$timeout as $expectedKind',
  async ({ elapsedMs, timeout, expectedKind }) => {
    const http = createHttpClient(createServerGateway('https://api.keyday.test'), {})
    const failure = http.post('/', {}, { skipsSession: true, timeout }).catch((error) => error)
    await jest.advanceTimersByTimeAsync(0)

    await jest.advanceTimersByTimeAsync(elapsedMs)
    requests.pop().onerror()

    expect(await failure).toMatchObject({ kind: expectedKind })
  },
)
