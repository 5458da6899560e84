/** A falsy value stands for a part whose data is absent. */
type OptionalText = string | false | null | undefined;

export interface Answer {
  paragraphs: OptionalText[];
  /** False if the data that the question asks for is absent, whatever else is quoted. */
  isAnswered: boolean;
}

const LIST_FORMAT = new Intl.ListFormat('en-GB');
const MAX_LINE_COUNT = 12;

export function selectTexts(texts: OptionalText[]): string[] {
  return texts.filter((text): text is string => Boolean(text));
}

export function joinSentences(sentences: OptionalText[]): string {
  return selectTexts(sentences).join(' ');
}

/** Returns "a, b and c". */
export function joinPhrases(phrases: OptionalText[]): string {
  return LIST_FORMAT.format(selectTexts(phrases));
}

export function joinLines(optionalLines: OptionalText[]): string {
  const lines = selectTexts(optionalLines);
  const overflowLines = lines.length > MAX_LINE_COUNT ? ['The summary lists the rest.'] : [];
  return [...lines.slice(0, MAX_LINE_COUNT), ...overflowLines].join('\n');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createAnswer(...paragraphs: OptionalText[]): Answer {
  return { paragraphs, isAnswered: true };
}

/** `reason` names the missing data and how to get it. The rest is the nearest data that exists. */
export function createNoDataAnswer(reason: string, ...paragraphs: OptionalText[]): Answer {
  return { paragraphs: [reason, ...paragraphs], isAnswered: false };
}

/** Gives `reason` for not answering, and then the values of `nearestAnswers` without their reasons. */
export function createSubstituteAnswer(reason: string, ...nearestAnswers: Answer[]): Answer {
  const paragraphs = nearestAnswers.flatMap((answer) => {
    const texts = selectTexts(answer.paragraphs);
    return answer.isAnswered || texts.length === 1 ? texts : texts.slice(1);
  });
  return createNoDataAnswer(reason, ...paragraphs);
}

export function prefixAnswer(paragraph: OptionalText, answer: Answer): Answer {
  return { ...answer, paragraphs: [paragraph, ...answer.paragraphs] };
}

export function extendAnswer(answer: Answer, ...paragraphs: OptionalText[]): Answer {
  return { ...answer, paragraphs: [...answer.paragraphs, ...paragraphs] };
}

export function mergeAnswers(answers: Answer[]): Answer {
  return {
    paragraphs: answers.flatMap(({ paragraphs }) => paragraphs),
    isAnswered: answers.some(({ isAnswered }) => isAnswered),
  };
}
