import type { Term } from '../types';

/**
 * `pattern` is a regular expression that must match whole words of normalised text, in which `_`
 * stands for the words that an earlier entry consumed. A line break and its indentation are ignored.
 * An entry without terms only consumes its words.
 */
export type VocabularyEntry = [pattern: string, ...terms: Term[]];

export const WE = '(?:i|we)';
export const OUR = '(?:my|our|the)';
