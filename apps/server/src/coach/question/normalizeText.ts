import measureEditDistance from 'damerau-levenshtein';

import { isKnownWord } from './extractTerms';

/** Spellings and abbreviations, with the one form that the vocabulary uses. */
const VARIANTS: [pattern: RegExp, replacement: string][] = [
  [/\b[gj][iy]be?(e|es|ed|ing)\b/g, 'gyb$1'],
  [/\bman[oeu]+v[eo]?r(e|ing)?(s?)\b/g, 'manoeuvre$2'],
  [/\b(stbd|stb|sb|starbord)\b/g, 'starboard'],
  [/\b(up|down|off) wind\b/g, '$1wind'],
  [/\b(uw|uphill)\b/g, 'upwind'],
  [/\b(dw|downhill|offwind)\b/g, 'downwind'],
  [/\b(up|down)(?:wind)? (or|and|than|vs) (up|down)(?:wind)?\b(?<=wind.*)/g, '$1wind $2 $3wind'],
  [
    /\b(top|windward|weather) (or|and|vs) (?:the )?(bottom|leeward) (mark|rounding)/g,
    '$1 $4 $2 $3 $4',
  ],
  [/(?<=(?:mark|rounding).*)\b(top|bottom|windward|leeward) ones?\b/g, '$1 mark'],
  [/\blay line/g, 'layline'],
  [/\bover (st[ao]|la[iy]|sh[o]|power)/g, 'over$1'],
  [/\b(boat|wind)(speed|shift|handling)/g, '$1 $2'],
  [/\bpractic(e|ing)\b/g, 'practis$1'],
  [/\bfavor/g, 'favour'],
  [/\b(kilo)?meter/g, '$1metre'],
  [/\b(versus|v)\b/g, 'vs'],
  [/\b(avg|ave)\b/g, 'average'],
  [/\b(wot|wat|wht)\b/g, 'what'],
  [/\b(wich|whch|witch)\b/g, 'which'],
  [/\bhw\b/g, 'how'],
  [/^y\b/g, 'why'],
  [/\b(spd|bsp)\b/g, 'speed'],
  [/\bdist\b/g, 'distance'],
  [/\b(gd|gud)\b/g, 'good'],
  [/\bww\b/g, 'windward'],
  [/\b(lw|lwd)\b/g, 'leeward'],
  [/\b(vmg|speed|angle|twa) (up|down)$/g, '$1 $2wind'],
  [/\b(my|our|the) (son|daughter|kid|child|athlete|student|sailor)\b/g, 'i'],
  [/\bup or down\b(?!wind)/g, 'upwind or downwind'],
  [/\b(the |my |our )?beats (or|vs) (the |my |our )?runs\b/g, 'upwind or downwind'],
  [/\bhowd\b/g, 'how did'],
  [/\b(how|what|where)s\b/g, '$1 is'],
  [/\b(?:last |final )?(beat|run|reach|leg) (to the finish|home)\b/g, 'last $1'],
  [/\b(last|final) mark to the finish\b/g, 'last leg'],
  [/\b(start|gun) to the (first|windward|top) mark\b/g, 'first leg'],
  [/\b(?:(?<!difference )between|from) marks? \w+ (?:and|to) (?:mark )?(\w+)/g, 'on leg $1'],
  [
    /\b((?:(?!the )\w+ )?mark|gate|beat|run) (?:the )?(first|second|third) time( round| around)?/g,
    '$2 $1',
  ],
  [/ in the first place\b/g, ''],
  [/\bthe podium\b/g, 'third place'],
  [
    /\b(behind|ahead of|off|(?:gap|close) (?:\w+ ){0,2}to) (\d+(?:nd|rd|th)|second|third|fourth|fifth)(?=$| (?:was|were|did|at|in)\b)/g,
    '$1 $2 place',
  ],
  [/\br(\d)\b/g, 'race $1'],
  [/([a-z])(\d)/g, '$1 $2'],
];

/** The words whose misspellings are corrected. */
const KEYWORDS =
  `tack tacks tacking gybe gybes gybing manoeuvre manoeuvres start speed wind beat best
  worst first second third last race legs mark marks reach heel tide waves polar shift shifts angle
  grade grades fleet upwind downwind windward leeward starboard layline laylines overstand rounding
  roundings recovery recover distance average fastest slowest faster slower current practise improve
  compare pointing target summary conditions better favoured consistent session performance
  direction biggest mistake longest maximum finish should`.split(/\s+/);

const MIN_CORRECTED_LENGTH = 3;
/** One wrong letter in a shorter keyword usually makes another word, such as "track" or "spend". */
const MIN_SUBSTITUTION_LENGTH = 6;
const MIN_TWO_EDIT_LENGTH = 9;

function isMisspelling(word: string, keyword: string): boolean {
  const maxEditCount = keyword.length >= MIN_TWO_EDIT_LENGTH ? 2 : 1;
  return (
    word[0] === keyword[0] &&
    // "Slowed" is a word of its own, and not a misspelt "slower".
    (!word.endsWith('ed') || keyword.endsWith('ed')) &&
    Math.abs(word.length - keyword.length) <= maxEditCount &&
    (keyword.length >= MIN_SUBSTITUTION_LENGTH ||
      [...word].every((letter) => keyword.includes(letter))) &&
    measureEditDistance(word, keyword).steps <= maxEditCount
  );
}

function correctSpelling(word: string): string {
  if (word.length < MIN_CORRECTED_LENGTH || KEYWORDS.includes(word)) return word;
  const keyword = KEYWORDS.find((candidate) => isMisspelling(word, candidate));
  return keyword && !isKnownWord(word) ? keyword : word;
}

/** Returns lower-case words in the vocabulary's spelling, separated by single spaces. */
export function normalizeText(text: string): string {
  const plainText = text
    .toLowerCase()
    .replaceAll('œ', 'oe')
    .replaceAll('%', ' percent ')
    // Without its apostrophe, this possessive would read as the plural, which means the fleet.
    .replace(/(?<=rival|opponent)['’]s/g, '')
    .replace(/['’]/g, '')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
  return VARIANTS.reduce((result, [pattern, form]) => result.replace(pattern, form), plainText)
    .replace(/\bafter mark (\d+)/g, (_, markNumber) => `on leg ${Number(markNumber) + 1}`)
    .split(' ')
    .map(correctSpelling)
    .join(' ');
}
