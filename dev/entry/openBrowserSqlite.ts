import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { SqliteClient } from '@/ports/storage';

import { createSqlJsClient } from '../standIns/sqlite';

const STORAGE_KEY = 'luffline.db';
const SAVE_DELAY_MS = 200;

/** Opens an in-memory SQLite that is copied to IndexedDB shortly after each write. */
export async function openBrowserSqlite(): Promise<SqliteClient> {
  const sqlJs = await initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
  const database = new sqlJs.Database(await get<Uint8Array>(STORAGE_KEY));
  let isSaveScheduled = false;

  function saveDatabase(): void {
    isSaveScheduled = false;
    set(STORAGE_KEY, database.export()).catch(console.error);
    // An export reopens the connection, which resets this pragma.
    database.run('PRAGMA foreign_keys = ON');
  }

  return createSqlJsClient(database, () => {
    if (!isSaveScheduled) setTimeout(saveDatabase, SAVE_DELAY_MS);
    isSaveScheduled = true;
  });
}
