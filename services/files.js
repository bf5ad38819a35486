import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-document-picker and expo-print choose the last two names.
const CACHE_DIRECTORY_NAMES = [EXPORT_DIRECTORY_NAME, 'DocumentPicker', 'Print'];

/**
 * Writes content to the cache and opens the share sheet. It also resolves when the user cancels.
 * The file is kept, because the receiving app may read it after the sheet has closed.
 */
export async function shareContent({ fileName, mimeType, content, encoding }) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content, { encoding });
  await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
}

export const files = {
  shareText({ fileName, mimeType, text }) {
    // Bytes keep a leading byte-order mark, which a native string conversion may drop.
    return shareContent({ fileName, mimeType, content: new TextEncoder().encode(text) });
  },

  /** Returns { name, byteCount, readBytes } without reading the file, or null when cancelled. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({
      // A MIME filter disables valid backups that a mail or storage app has relabelled.
      type: '*/*',
      // Android reads the content URI directly.
      copyToCacheDirectory: Platform.OS === 'ios',
    });
    if (canceled) return null;
    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    // An Android document provider may omit size.
    return { name, byteCount: size ?? file.size, readBytes: () => file.bytes() };
  },

  /** Deletes the cached copies of exported, printed and picked files. */
  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
