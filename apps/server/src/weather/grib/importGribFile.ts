import { cropGrid, type BoundingBox } from '../grid';
import type { FieldWithValues, WeatherField, WeatherRepository } from '../weatherRepository';
import { readHeaders } from './readHeaders';
import { readValues } from './readValues';

export interface ImportOptions {
  box: BoundingBox;
  /** Replaces the name of the file's originating centre as the credit that sailors see. */
  source?: string;
  /** Called after each field. `fieldNumber` counts from 1. */
  onProgress?(field: WeatherField, fieldNumber: number, fieldCount: number): void;
}

interface ImportResult {
  savedCount: number;
  /** The fields for which the store already has a later run. */
  outdatedCount: number;
}

/** Stores the file's wind, waves and current inside `box`. When it rejects, it stored nothing. */
export async function importGribFile(
  repository: Pick<WeatherRepository, 'saveFields'>,
  filePath: string,
  { box, source, onProgress }: ImportOptions,
): Promise<ImportResult> {
  const allMessages = await readHeaders(filePath);
  if (allMessages.length === 0) {
    throw new Error('no GRIB2 message holds surface wind, wave height or surface current');
  }
  const messages = allMessages.flatMap(({ field, ...message }) => {
    const grid = cropGrid(field.grid, box);
    return grid ? { ...message, field: { ...field, grid, source: source ?? field.source } } : [];
  });
  if (messages.length === 0) throw new Error('no field overlaps the bounding box');

  async function* readFields(): AsyncGenerator<FieldWithValues> {
    let fieldNumber = 0;
    for await (const fieldWithValues of readValues(filePath, messages)) {
      yield fieldWithValues;
      fieldNumber += 1;
      onProgress?.(fieldWithValues.field, fieldNumber, messages.length);
    }
  }

  const savedCount = await repository.saveFields(readFields());
  return { savedCount, outdatedCount: messages.length - savedCount };
}
