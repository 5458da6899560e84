import { API_ERROR_CODES } from '@luffline/protocol';

import { HttpError } from '../http/HttpError';

/** The client relies on data that the server lacks, as after a restore from an older backup. */
export function createResyncError(message: string): HttpError {
  return new HttpError(409, API_ERROR_CODES.resyncRequired, message);
}
