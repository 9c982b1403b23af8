// Raw multipart text, for bodies that supertest would not send: malformed or incomplete ones.

const BOUNDARY = 'test-boundary'

export const FORM_CONTENT_TYPE = `multipart/form-data; boundary=${BOUNDARY}`
export const FORM_END = `--${BOUNDARY}--\r\n`

const createPart = (disposition: string, content: string) =>
  `--${BOUNDARY}\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${content}\r\n`

export const createTextPart = (name: string, value: string) => createPart(`name="${name}"`, value)

export const createFilePart = (fileName: string, content: string) =>
  createPart(`name="file"; filename="${fileName}"`, content)
