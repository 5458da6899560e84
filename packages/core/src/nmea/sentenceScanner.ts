import { SENTENCE_DECODERS, type SentenceListener } from './sentences';

/** The standard allows 82 characters. Real devices exceed that, and loggers add a timestamp. */
const MAX_SENTENCE_LENGTH = 1024;
/** Two letters of talker, three of sentence type, and a comma. */
const ADDRESS_LENGTH = 6;
const LINE_END = /[\r\n]/;

export interface SentenceScanner {
  write(text: string): void;
  /** Decodes a last sentence without a line end. Returns false if that sentence is truncated. */
  end(): boolean;
}

function hasValidChecksum(sentence: string, starIndex: number): boolean {
  let checksum = 0;
  for (let index = 0; index < starIndex; index += 1) checksum ^= sentence.charCodeAt(index);
  return checksum === parseInt(sentence.slice(starIndex + 1, starIndex + 3), 16);
}

/** Finds the sentences in text that arrives in chunks, and ignores whatever is between them. */
export function createSentenceScanner(listener: SentenceListener): SentenceScanner {
  const checksummedAddresses = new Set<string>();
  let pendingText = '';

  /** Returns the index after the last field, or null for a damaged sentence. */
  function findEndIndex(sentence: string): number | null {
    const address = sentence.slice(0, ADDRESS_LENGTH);
    const starIndex = sentence.indexOf('*');
    if (starIndex >= 0 && hasValidChecksum(sentence, starIndex)) {
      checksummedAddresses.add(address);
      return starIndex;
    }
    // Old instruments send no checksum. From one that does, a sentence without it is truncated.
    const lineEndIndex = sentence.search(LINE_END);
    const isUnchecked = lineEndIndex >= 0 && (starIndex < 0 || starIndex > lineEndIndex);
    return isUnchecked && !checksummedAddresses.has(address) ? lineEndIndex : null;
  }

  /** `sentence` runs from after one `$` to the next. Returns false if it is damaged. */
  function decodeSentence(sentence: string): boolean {
    // `P` starts a proprietary address, such as Garmin's PGRMC.
    if (sentence[ADDRESS_LENGTH - 1] !== ',' || sentence[0] === 'P') return true;
    const decodeFields = SENTENCE_DECODERS[sentence.slice(2, ADDRESS_LENGTH - 1)];
    if (!decodeFields) return true;
    const endIndex = findEndIndex(sentence);
    if (endIndex === null) return false;
    decodeFields(sentence.slice(ADDRESS_LENGTH, endIndex).split(','), listener);
    return true;
  }

  return {
    write(text) {
      const sentences = (pendingText + text).split('$').slice(1);
      const isLastPartial = sentences.length > 0 && !LINE_END.test(sentences[sentences.length - 1]);
      pendingText = isLastPartial ? `$${sentences.pop()}` : '';
      if (pendingText.length > MAX_SENTENCE_LENGTH) pendingText = '';
      sentences.forEach(decodeSentence);
    },
    end: () => decodeSentence(pendingText.slice(1)),
  };
}
