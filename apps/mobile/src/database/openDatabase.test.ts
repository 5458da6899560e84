import { createSqlJsClient } from '@luffline/dev/standIns/sqlite';
import initSqlJs from 'sql.js';

import { openDatabase } from './openDatabase';

const CREATE_TABLES = [
  'CREATE TABLE parents (id text PRIMARY KEY)',
  'CREATE TABLE children (parent_id text REFERENCES parents(id) ON DELETE cascade)',
  "INSERT INTO parents VALUES ('parent-1')",
  "INSERT INTO children VALUES ('parent-1')",
];

/** The statements that drizzle-kit generates to alter a column. */
const REBUILD_PARENTS = [
  'PRAGMA foreign_keys=OFF',
  'CREATE TABLE __new_parents (id text PRIMARY KEY NOT NULL)',
  'INSERT INTO __new_parents SELECT id FROM parents',
  'DROP TABLE parents',
  'ALTER TABLE __new_parents RENAME TO parents',
  'PRAGMA foreign_keys=ON',
];

async function openWithMigration(statements: string[]) {
  const sqlite = new (await initSqlJs()).Database();
  await openDatabase(createSqlJsClient(sqlite), {
    journal: { entries: [{ idx: 0, when: 1, tag: '0000_test', breakpoints: true }] },
    migrations: { m0000: statements.join('--> statement-breakpoint') },
  });
  return {
    sqlite,
    countChildren: () => sqlite.exec('SELECT count(*) FROM children')[0].values[0][0],
  };
}

test('a migration that rebuilds a table keeps the rows that reference it', async () => {
  const { countChildren } = await openWithMigration([...CREATE_TABLES, ...REBUILD_PARENTS]);

  expect(countChildren()).toBe(1);
});

test('a deletion cascades once the migrations have run', async () => {
  const { sqlite, countChildren } = await openWithMigration(CREATE_TABLES);

  sqlite.run('DELETE FROM parents');

  expect(countChildren()).toBe(0);
});
