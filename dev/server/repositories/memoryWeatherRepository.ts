import type {
  FieldWithValues,
  StoredField,
  WeatherField,
  WeatherRepository,
} from '@luffline/server/src/weather/weatherRepository';

function createIdentityKey({ variable, model, grid, validT }: WeatherField): string {
  return JSON.stringify([variable, model, Object.entries(grid).sort(), validT]);
}

export function createMemoryWeatherRepository(): WeatherRepository {
  const entries = new Map<string, FieldWithValues & { field: StoredField }>();
  let nextId = 1;

  function saveField({ field, rows }: FieldWithValues): boolean {
    const key = createIdentityKey(field);
    const storedField = entries.get(key)?.field;
    if (storedField && storedField.runT > field.runT) return false;
    entries.set(key, { field: { ...field, id: storedField?.id ?? nextId++ }, rows });
    return true;
  }

  return {
    async saveFields(fields) {
      const receivedFields: FieldWithValues[] = [];
      for await (const field of fields) receivedFields.push(field);
      return receivedFields.map(saveField).filter(Boolean).length;
    },

    async listFields(variables, startT, endT) {
      return [...entries.values()]
        .map(({ field }) => field)
        .filter(({ variable }) => variables.includes(variable))
        .filter(({ validT }) => validT >= startT && validT <= endT);
    },

    async readValues(nodes) {
      return nodes.map(
        ({ field, rowIndex, columnIndex }) =>
          entries.get(createIdentityKey(field))?.rows[rowIndex][columnIndex] ?? null,
      );
    },

    async deleteFieldsBefore(validT) {
      const oldEntries = [...entries].filter(([, { field }]) => field.validT < validT);
      for (const [key] of oldEntries) entries.delete(key);
      return oldEntries.length;
    },
  };
}
