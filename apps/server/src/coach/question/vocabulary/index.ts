import { IDIOM_ENTRIES } from './idioms';
import { METRIC_ENTRIES } from './metrics';
import { OPERATION_ENTRIES } from './operations';
import { SUBJECT_ENTRIES } from './subjects';
import { UNSUPPORTED_SUBJECT_ENTRIES } from './unsupportedSubjects';

/** In order of precedence: an entry consumes its words, so "port tack" is not also about tacks. */
export const VOCABULARY = [
  ...IDIOM_ENTRIES,
  ...UNSUPPORTED_SUBJECT_ENTRIES,
  ...SUBJECT_ENTRIES,
  ...METRIC_ENTRIES,
  ...OPERATION_ENTRIES,
];
