/** Every entry in secure storage, which cannot list its own keys. */
export const SECURE_KEYS = {
  session: 'keyday.session',
  encryptionKey: 'keyday.encryptionKey',
  installationToken: 'keyday.installationToken',
}
