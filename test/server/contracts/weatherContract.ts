import { buildFields, NOON_T, ONE_CELL_GRID } from '@test/support/buildWeather';

import type { GetRepositories } from './context';

export function describeWeatherContract(getRepositories: GetRepositories) {
  describe('weather repository', () => {
    const getRepository = () => getRepositories().weather;
    const listWaveFields = () => getRepository().listFields(['waveHeight'], 0, NOON_T);

    async function readFirstWaveValues() {
      const fields = await listWaveFields();
      return getRepository().readValues(
        fields.map((field) => ({ field, rowIndex: 0, columnIndex: 0 })),
      );
    }

    beforeEach(() => getRepository().deleteFieldsBefore(Number.MAX_SAFE_INTEGER));

    test('returns a field as it was saved', async () => {
      const fields = buildFields(
        { waveHeight: 1 },
        { grid: { ...ONE_CELL_GRID, latStepDeg: 1 / 6 } },
      );

      await getRepository().saveFields(fields);

      expect(await listWaveFields()).toEqual([{ ...fields[0].field, id: expect.any(Number) }]);
    });

    test('reads values, including null, in the order of the nodes', async () => {
      await getRepository().saveFields(
        buildFields({
          waveHeight: [
            [1.5, null],
            [3, 4],
          ],
        }),
      );
      const [field] = await listWaveFields();

      const values = await getRepository().readValues([
        { field, rowIndex: 1, columnIndex: 0 },
        { field, rowIndex: 0, columnIndex: 1 },
        { field, rowIndex: 0, columnIndex: 0 },
      ]);

      expect(values).toEqual([3, null, 1.5]);
    });

    test('lists only the requested variables', async () => {
      await getRepository().saveFields(buildFields({ waveHeight: 1, windEast: 2 }));

      expect(await readFirstWaveValues()).toEqual([1]);
    });

    test('lists a time range with both of its ends', async () => {
      await getRepository().saveFields(
        [1, 2, 3, 4].flatMap((validT) => buildFields({ waveHeight: 1 }, { validT })),
      );

      const fields = await getRepository().listFields(['waveHeight'], 2, 3);

      expect(fields.map(({ validT }) => validT).sort()).toEqual([2, 3]);
    });

    test.each([
      { title: 'replaces a field with that of a later run', runT: 11, savedCount: 1, value: 2 },
      { title: 'replaces a field with that of the same run', runT: 10, savedCount: 1, value: 2 },
      { title: 'skips the field of an earlier run', runT: 9, savedCount: 0, value: 1 },
    ])('$title', async ({ runT, savedCount, value }) => {
      await getRepository().saveFields(buildFields({ waveHeight: 1 }, { runT: 10 }));

      expect(await getRepository().saveFields(buildFields({ waveHeight: 2 }, { runT }))).toBe(
        savedCount,
      );
      expect(await readFirstWaveValues()).toEqual([value]);
    });

    test('keeps the fields of two areas at one time', async () => {
      await getRepository().saveFields([
        ...buildFields({ waveHeight: 1 }),
        ...buildFields({ waveHeight: 1 }, { grid: { ...ONE_CELL_GRID, southLat: 10 } }),
      ]);

      expect(await listWaveFields()).toHaveLength(2);
    });

    test('changes nothing when the iteration fails', async () => {
      await getRepository().saveFields(buildFields({ waveHeight: 1 }));
      async function* generateFields() {
        yield* buildFields({ waveHeight: 2 });
        yield* buildFields({ waveHeight: 3 }, { validT: 1 });
        throw new Error('truncated');
      }

      await expect(getRepository().saveFields(generateFields())).rejects.toThrow('truncated');

      expect(await readFirstWaveValues()).toEqual([1]);
    });

    test('completes concurrent saves of the same fields in opposite orders', async () => {
      const fields = [1, 2, 3, 4].flatMap((validT) => buildFields({ waveHeight: 1 }, { validT }));

      const savedCounts = await Promise.all(
        [fields, fields.toReversed()].map(getRepository().saveFields),
      );

      expect(savedCounts).toEqual([4, 4]);
    });

    test('deletes only the fields before a time', async () => {
      await getRepository().saveFields([
        ...buildFields({ waveHeight: 1 }, { validT: 1 }),
        ...buildFields({ waveHeight: 2 }, { validT: 2 }),
      ]);

      expect(await getRepository().deleteFieldsBefore(2)).toBe(1);
      expect(await readFirstWaveValues()).toEqual([2]);
    });
  });
}
