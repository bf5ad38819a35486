import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { createRepository } from '@/database/createRepository';

import { clock } from './clock';

const DATABASE_NAME = 'spendlight.db';

export async function openRepository() {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await createRepository({ database, createId: randomUUID, getNow: clock.getNow });
  } catch (error) {
    await database.closeAsync();
    throw error;
  }
}
