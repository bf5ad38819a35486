import { getDocumentAsync } from 'expo-document-picker';

/** Stands in for services/files.js with a download and the browser's file chooser. */
export const browserFiles = {
  async shareText({ fileName, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },

  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const [{ file }] = assets;
    return {
      name: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },

  // A download leaves no cached copy.
  async clearCache() {},
};
