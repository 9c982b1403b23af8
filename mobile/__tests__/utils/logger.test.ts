const { logError, logRejection } = jest.requireActual('@/utils/logger')

const captureWarnings = () => (console.warn = jest.fn())

it('logs a rejection with its name and code', async () => {
  const warn = captureWarnings()
  const error = Object.assign(new RangeError('The disk is full'), { code: 'ENOSPC' })

  await Promise.reject(error).catch(logRejection('Saving failed'))

  expect(warn).toHaveBeenCalledWith(
    'Saving failed',
    expect.objectContaining({ name: 'RangeError', code: 'ENOSPC' }),
  )
})

it('leaves the error message out of the log', () => {
  const warn = captureWarnings()

  logError('Parsing failed', new SyntaxError('Unexpected token in "14 Harbour View"'))

  expect(JSON.stringify(warn.mock.calls)).not.toContain('Harbour')
})
