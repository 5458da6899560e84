import { Asset } from 'expo-asset';
import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { Ports } from '@/ports';
import type { PdfDocument } from '@/ports/files';
import type { SqliteClient } from '@/ports/storage';

import type { StandIns } from '../standIns';
import type { SharedFile } from '../standIns/files';
import { ScrollPager } from '../standIns/ScrollPager';
import { createSqlJsClient } from '../standIns/sqlite';
import { createDevFiles } from './devFiles';

const STORAGE_KEY = 'luffline.db';
const SAVE_DELAY_MS = 200;

/** Opens an in-memory SQLite that is copied to IndexedDB shortly after each write. */
export async function openSqlite(): Promise<SqliteClient> {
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

async function downloadFile({ name, mimeType, parts }: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob(parts as BlobPart[], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser page cannot print to a file, so this downloads the HTML, which a browser can print. */
function downloadHtml({ name, html }: PdfDocument): Promise<void> {
  return downloadFile({ name: name.replace(/pdf$/, 'html'), mimeType: 'text/html', parts: [html] });
}

/** Returns the ports that replace their stand-ins in a browser. */
export function createPorts(standIns: StandIns): Partial<Ports> {
  return {
    files: createDevFiles(standIns, downloadFile),
    PagerView: ScrollPager,
    pdf: { sharePdf: downloadHtml },
  };
}
