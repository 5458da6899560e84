import type { Term } from './types';
import { IDIOM_ENTRIES } from './vocabulary/idioms';
import { METRIC_ENTRIES } from './vocabulary/metrics';
import { OPERATION_ENTRIES } from './vocabulary/operations';
import { SUBJECT_ENTRIES } from './vocabulary/subjects';
import { UNSUPPORTED_SUBJECT_ENTRIES } from './vocabulary/unsupportedSubjects';

/** In order of precedence: an entry consumes its words, so "port tack" is not also about tacks. */
const VOCABULARY = [
  ...IDIOM_ENTRIES,
  ...UNSUPPORTED_SUBJECT_ENTRIES,
  ...SUBJECT_ENTRIES,
  ...METRIC_ENTRIES,
  ...OPERATION_ENTRIES,
];

/** Words that suggest no subject, in sailing or outside it. */
const FILLER_WORDS = new Set(
  `a able about above across actually after afternoon again agree ahead almost along already also
  altogether always am amount an and another answer any anything anyway anywhere are area areas
  around as ask aspect aspects at average averaged away back based be because been before
  beginner being below between big bit bits boat both but by came can cant care chance check
  clear close coach come coming could course cover covered crew data describe detail details did
  didnt dinghy do does doesnt doing done dont down during early easy effect either else end ended
  enough especially even evening ever everything exactly extra fairly far feel feet felt few
  figure figures find fine first for found from further gave general generally get gets getting
  give go goes going gone got great guess had hadnt happy hard has hasnt have havent having he
  hell hello helm help helped her here hey hi high his hit hitting hold honest honestly how i id
  idea ideas if im important in instead interesting into is isnt it its ive just keep kept key
  kind know last late less let lets level like little long look looked looking lot lots low made
  make makes making manage managed many mate matter mattered may maybe me mean meant middle might
  mine minute minutes miss missed moment more morning moving much must my myself name near need
  needed never next nice no normal not note notice noticed now obvious odd of off on once one
  ones only onto or other our ours ourselves out over own part parts past pattern patterns percent
  percentage perhaps pick piece play played please pls plz point possible pretty proper put
  question quite race raced rare rather reach reached real really reckon recorded right roughly
  said sailed same saw say says second seconds see seem seemed seems sentence set she short
  should shouldve show shows simple since single skill skills skipper so some something somewhere
  sort spell spells spend spent spot squad still stop strange stuff such sure surprising take
  taken taking talk team tell terms thanks that the their them then there these they thing things
  this those though three through throughout thx tie tight to todays tonight too took total
  totals towards track tracking travel traveled travelled tried try turn two typical under
  understand until unusual up ur us use used useful usual value values very want wanted was wasnt
  water way we went were werent what when where whether which while whole will win with wonder
  wondering word words work worked working worth would wouldve yes yet you your`.split(/\s+/),
);

const MATCHERS = VOCABULARY.map(([pattern, ...terms]) => ({
  pattern: new RegExp(`\\b(?:${pattern.replace(/\n */g, '')})\\b`, 'g'),
  terms,
}));

function isFillerWord(word: string): boolean {
  return word.length === 1 || FILLER_WORDS.has(word) || word.endsWith('ly');
}

export function isKnownWord(word: string): boolean {
  return isFillerWord(word) || MATCHERS.some(({ pattern }) => word.search(pattern) >= 0);
}

/** `text` must be normalised. */
export function extractTerms(text: string): { terms: Set<Term>; unknownWords: string[] } {
  const terms = new Set<Term>();
  let remainingText = text;
  for (const matcher of MATCHERS) {
    const unmatchedText = remainingText.replace(matcher.pattern, '_');
    if (unmatchedText !== remainingText) matcher.terms.forEach((term) => terms.add(term));
    remainingText = unmatchedText;
  }
  const words = remainingText.match(/\p{L}+/gu) ?? [];
  return { terms, unknownWords: words.filter((word) => !isFillerWord(word)) };
}
