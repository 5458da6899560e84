import { concatenateBytes, mapInSteps, type Steps } from '@luffline/core';
import { customType } from 'drizzle-orm/sqlite-core';

/*
 * A stored format: never change it. Every number is an unsigned LEB128 varint. Each column is its
 * name's length and character codes, its entry count, and then codes until that count is reached.
 */
const NULL_CODE = 0;
/** Followed by the number of further copies of the previous entry. */
const REPEAT_CODE = 1;
/** The code of 0. The codes after it are those of -1, 1, -2, 2 and so on (zigzag encoding). */
const ZERO_CODE = 2;

/** Fewer copies take no more space than `REPEAT_CODE` and its count. */
const MIN_REPEAT_COUNT = 3;
const VARINT_BASE = 128;

type Column = (number | null)[];
/** Named columns of integers with a magnitude below 2^52. */
type IntegerColumns = Partial<Record<string, Column>>;
type PackedType<Columns> = { data: Columns; driverData: Uint8Array | string };

/** A value that is not finite becomes null, as it does in JSON. */
function encodeEntry(entry: number | null): number {
  if (entry === null || !Number.isFinite(entry)) return NULL_CODE;
  return ZERO_CODE + (entry < 0 ? -2 * entry - 1 : 2 * entry);
}

function decodeEntry(code: number): number | null {
  if (code === NULL_CODE) return null;
  const zigzag = code - ZERO_CODE;
  return zigzag % 2 === 0 ? zigzag / 2 : -(zigzag + 1) / 2;
}

/** As compact as deflated JSON, and several times faster than deflating it without a JIT. */
export function packColumns(columns: IntegerColumns): Uint8Array {
  const bytes: number[] = [];

  function writeVarint(value: number): void {
    let rest = value;
    for (; rest >= VARINT_BASE; rest = Math.floor(rest / VARINT_BASE)) {
      bytes.push(VARINT_BASE + (rest % VARINT_BASE));
    }
    bytes.push(rest);
  }

  function writeEntries(column: Column): void {
    for (let index = 0; index < column.length; index += 1) {
      const entry = column[index];
      writeVarint(encodeEntry(entry));
      let repeatCount = 0;
      while (column[index + repeatCount + 1] === entry) repeatCount += 1;
      if (repeatCount >= MIN_REPEAT_COUNT) {
        writeVarint(REPEAT_CODE);
        writeVarint(repeatCount);
        index += repeatCount;
      }
    }
  }

  for (const [name, column] of Object.entries(columns)) {
    if (!column) continue;
    writeVarint(name.length);
    for (let index = 0; index < name.length; index += 1) writeVarint(name.charCodeAt(index));
    writeVarint(column.length);
    writeEntries(column);
  }
  return new Uint8Array(bytes);
}

/** Equivalent to `packColumns`, but yields after each column. */
export function* packColumnsInSteps(columns: IntegerColumns): Steps<Uint8Array> {
  const packedColumns = yield* mapInSteps(Object.entries(columns), ([name, column]) =>
    packColumns({ [name]: column }),
  );
  return concatenateBytes(packedColumns);
}

export function unpackColumns(bytes: Uint8Array): IntegerColumns {
  let offset = 0;

  function readVarint(): number {
    let value = 0;
    let scale = 1;
    for (; bytes[offset] >= VARINT_BASE; scale *= VARINT_BASE) {
      value += (bytes[offset++] - VARINT_BASE) * scale;
    }
    return value + bytes[offset++] * scale;
  }

  function readEntries(entryCount: number): Column {
    const column: Column = Array(entryCount);
    for (let index = 0; index < entryCount;) {
      // Most codes are one byte, and without a JIT a call costs more than this test.
      const code = bytes[offset] < VARINT_BASE ? bytes[offset++] : readVarint();
      if (code === REPEAT_CODE) {
        const endIndex = index + readVarint();
        column.fill(column[index - 1], index, endIndex);
        index = endIndex;
      } else {
        column[index++] = decodeEntry(code);
      }
    }
    return column;
  }

  const columns: IntegerColumns = {};
  while (offset < bytes.length) {
    const name = String.fromCharCode(...Array.from({ length: readVarint() }, readVarint));
    columns[name] = readEntries(readVarint());
  }
  if (offset > bytes.length) {
    throw new Error(`Packed columns need at least ${offset} bytes, received ${bytes.length}`);
  }
  return columns;
}

/**
 * Returns a column type that writes `packColumns` blobs. It also reads the JSON that release 1.0.0
 * wrote. SQLite stores a blob unchanged in a text column, so that release's table needs no copy.
 */
export function createPackedType<Columns extends IntegerColumns>(
  dataType: 'blob' | 'text',
): ReturnType<typeof customType<PackedType<Columns>>> {
  return customType<PackedType<Columns>>({
    dataType: () => dataType,
    toDriver: packColumns,
    fromDriver: (value) =>
      (typeof value === 'string' ? JSON.parse(value) : unpackColumns(value)) as Columns,
  });
}
