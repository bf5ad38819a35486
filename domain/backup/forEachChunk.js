import { COLLECTION_NAMES } from './format';
import { sumBy } from '../arrays';

export const CHUNK_SIZE = 4000;

function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Awaits handleChunk(collectionName, items, startIndex) for each chunk of each collection, in the
 * order of COLLECTION_NAMES. onProgress receives the completed fraction, and finally 1.
 */
export async function forEachChunk(collections, handleChunk, onProgress) {
  const totalCount = sumBy(COLLECTION_NAMES, (name) => collections[name].length);
  let completedCount = 0;
  for (const name of COLLECTION_NAMES) {
    for (let startIndex = 0; startIndex < collections[name].length; startIndex += CHUNK_SIZE) {
      if (startIndex > 0) await yieldToEventLoop();
      onProgress?.(completedCount / totalCount);
      const items = collections[name].slice(startIndex, startIndex + CHUNK_SIZE);
      await handleChunk(name, items, startIndex);
      completedCount += items.length;
    }
  }
  onProgress?.(1);
}
