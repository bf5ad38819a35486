import initSqlJs from 'sql.js';

import { createAsyncDatabase } from './createAsyncDatabase';

let sqlJsPromise;

function selectAll(sqlJsDatabase, sql, parameters) {
  const statement = sqlJsDatabase.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}

/** Opens a sql.js database. bytes is an optional database file to start from. */
export async function openInMemoryDatabase(bytes) {
  sqlJsPromise ??= initSqlJs();
  const { Database } = await sqlJsPromise;
  const sqlJsDatabase = new Database(bytes);

  return {
    ...createAsyncDatabase({
      all: (sql, parameters) => selectAll(sqlJsDatabase, sql, parameters),
      run: (sql, parameters) => sqlJsDatabase.run(sql, parameters),
      exec: (sql) => sqlJsDatabase.exec(sql),
      close: () => sqlJsDatabase.close(),
    }),
    /** sql.js reopens the database to export it, which resets connection pragmas. */
    exportBytes: () => sqlJsDatabase.export(),
  };
}
