import fc from 'fast-check';

import { packColumns, unpackColumns } from './integerColumns';

const COLUMNS = { t: [300, null, -1, 5, 5, 5, 5] };
const BYTES = [1, 116, 7, 218, 4, 0, 3, 12, 1, 3];

test('writes the stored format', () => {
  expect([...packColumns(COLUMNS)]).toEqual(BYTES);
});

test('reads the stored format', () => {
  expect(unpackColumns(new Uint8Array(BYTES))).toEqual(COLUMNS);
});

test('restores any columns of integers and nulls', () => {
  const entry = fc.oneof(fc.constantFrom(null, 0), fc.integer({ min: -(2 ** 51), max: 2 ** 51 }));
  const column = fc.array(entry, { maxLength: 200, size: 'max' });

  fc.assert(
    fc.property(fc.record({ t: column, laterChannel: column }), (columns) => {
      expect(unpackColumns(packColumns(columns))).toEqual(columns);
    }),
  );
});

test('stores a value that is not finite as null', () => {
  const bytes = packColumns({ sogKn: [NaN, Infinity, 4] });

  expect(unpackColumns(bytes)).toEqual({ sogKn: [null, null, 4] });
});

test('rejects truncated bytes', () => {
  expect(() => unpackColumns(new Uint8Array(BYTES.slice(0, 6)))).toThrow('received 6');
});
