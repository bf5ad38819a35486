/** By default the user cancels the picker. */
export function createFakeFiles() {
  return {
    shareText: jest.fn(async () => {}),
    pickFile: jest.fn(async () => null),
    clearCache: jest.fn(async () => {}),
  };
}

/** Returns a result of files.pickFile whose content is text. */
export function createPickedFile(text, overrides) {
  const bytes = new TextEncoder().encode(text);
  return {
    name: 'backup.json',
    byteCount: bytes.length,
    readBytes: jest.fn(async () => bytes),
    ...overrides,
  };
}
