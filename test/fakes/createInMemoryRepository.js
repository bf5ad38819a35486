import { randomUUID } from 'node:crypto';

import { createRepository } from '@/database/createRepository';
import { getLocalNoon } from '@/domain/dates';
import { TODAY } from '@/test/builders';

import { openInMemoryDatabase } from './openInMemoryDatabase';

/**
 * Returns the real repository on sql.js. failNextWrite() makes the next command throw just before
 * its commit, and `database` exposes the raw database.
 */
export async function createInMemoryRepository({ bytes, getNow = () => getLocalNoon(TODAY) } = {}) {
  const database = await openInMemoryDatabase(bytes);
  const repository = await createRepository({ database, createId: randomUUID, getNow });
  return Object.assign(repository, { database, failNextWrite: database.failNextCommit });
}
