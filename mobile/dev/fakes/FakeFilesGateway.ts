import type {
  DownloadRequest,
  FilesGateway,
  LocalFile,
  PickFileResult,
  SharedFile,
} from '@/gateways/types'

import { FILE_CONTENT } from '../server/builders'

interface FakeFileOptions extends Partial<Omit<LocalFile, 'uri'>> {
  /** May be shorter than `sizeBytes`: only the leading bytes are ever read. */
  content?: string | Uint8Array
}

export class FakeFilesGateway implements FilesGateway {
  /** What `pickFile` resolves with, until it is set again. */
  pickResult: PickFileResult = { status: 'cancelled' }
  readonly appendedFiles: LocalFile[] = []
  readonly sharedFiles: SharedFile[] = []
  readonly downloads: DownloadRequest[] = []
  /** The pages of each PDF that was created. */
  readonly pdfPages: (readonly LocalFile[])[] = []
  clearCount = 0

  private readonly contentByUri = new Map<string, Uint8Array>()

  /** Creates a file that `readLeadingBytes` can read. The default is a 2 MB PDF. */
  createFile({ content = '%PDF-1.4\n', ...overrides }: FakeFileOptions = {}): LocalFile {
    const uri = `file:///cache/${this.contentByUri.size}`
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content
    this.contentByUri.set(uri, bytes)
    return {
      uri,
      name: 'Savings statement.pdf',
      sizeBytes: 2 * 1024 * 1024,
      mimeType: 'application/pdf',
      ...overrides,
    }
  }

  setPickedFile(options?: FakeFileOptions): LocalFile {
    const file = this.createFile(options)
    this.pickResult = { status: 'picked', file }
    return file
  }

  async pickFile(): Promise<PickFileResult> {
    return this.pickResult
  }

  async readLeadingBytes(file: LocalFile, byteCount: number): Promise<Uint8Array> {
    const content = this.contentByUri.get(file.uri)
    if (!content) throw new Error(`No file has uri "${file.uri}"`)
    return content.slice(0, byteCount)
  }

  appendToForm(formData: FormData, fieldName: string, file: LocalFile): void {
    this.appendedFiles.push(file)
    formData.append(fieldName, JSON.stringify(file))
  }

  async createPdf(pages: readonly LocalFile[], name: string): Promise<LocalFile> {
    this.pdfPages.push(pages)
    const sizeBytes = pages.reduce((total, page) => total + page.sizeBytes, 0)
    return this.createFile({ name, sizeBytes })
  }

  async download(request: DownloadRequest): Promise<LocalFile> {
    this.downloads.push(request)
    return this.createFile({
      name: request.name,
      mimeType: request.mimeType,
      content: FILE_CONTENT,
    })
  }

  async share(file: LocalFile): Promise<void> {
    this.sharedFiles.push({ ...file, bytes: await this.readLeadingBytes(file, file.sizeBytes) })
  }

  async saveAndShare(file: SharedFile): Promise<void> {
    this.sharedFiles.push(file)
  }

  async clearLocalCopies(): Promise<void> {
    this.clearCount += 1
  }
}
