/** `false` stands for a part whose figure is unknown. */
type OptionalText = string | false;

const LIST_FORMAT = new Intl.ListFormat('en-GB');

export function joinSentences(sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** Returns "a, b and c". */
export function joinPhrases(phrases: OptionalText[]): string {
  return LIST_FORMAT.format(phrases.filter((phrase) => phrase !== false));
}
