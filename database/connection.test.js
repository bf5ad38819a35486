import { openInMemoryDatabase } from '@/test/fakes/openInMemoryDatabase';

import { createConnection } from './connection';

let connection;

beforeEach(async () => {
  connection = createConnection({ database: await openInMemoryDatabase() });
});

test('throws for a parameter without a value', async () => {
  await expect(connection.selectFirst('SELECT :startDate', { startdate: 1 })).rejects.toThrow(
    'SQL parameter :startDate is undefined',
  );
});

test('binds an explicit null', async () => {
  expect(await connection.selectFirst('SELECT :id AS id', { id: null })).toEqual({ id: null });
});

test('selectFirst returns null without a row', async () => {
  expect(await connection.selectFirst('SELECT 1 WHERE false')).toBeNull();
});
