import type { CheckName, PointOfSail } from '@luffline/core';

import { LEG_RANKING_PATTERN, LEG_REFERENCE_PATTERN } from './describeLegs';

export type Topic =
  | Exclude<CheckName, 'roundings'>
  | PointOfSail
  | 'legs'
  | 'wind'
  | 'sea'
  | 'speed'
  | 'totals'
  | 'strengths'
  | 'overview';

/** Each pattern is a regular expression that must match whole words. */
type Rule<Value> = [value: Value, pattern: string];

const MAX_TOPIC_COUNT = 3;
const RACE_REFERENCE_PATTERN = 'race ?\\d+|(first|second|third|last) race';

/** Subjects that no session holds data on, as the answer names them. */
const UNRECORDED_SUBJECT_RULES: Rule<string>[] = [
  [
    'sail trim or rig settings',
    'trim\\w*|rig|rigging|rake|shrouds?|backstay|forestay|vang|kicker|cunningham|outhaul|traveller|twist|battens?|jib|genoa|mainsail|hoists?|reef\\w*|(which|what|new) sails?',
  ],
  [
    'other boats or results',
    'fleet|rivals?|opponents?|competitors?|other boats?|winner|places|who|results?|did (i|we) win|where did (i|we) (finish|come)',
  ],
  ['mark roundings', 'roundings?|(leeward|bottom|gybe|wing) marks?'],
  ['the racing rules', 'rules?|protests?|penalty|penalties|right of way|mark.room'],
  [
    'other days',
    'forecasts?|tomorrow|yesterday|season|progress|(am i|are we) (getting (better|faster)|improving)|(last|previous|other) (time|week|month|year|sails?|sessions?)|will the (wind|tide|weather)',
  ],
];

/** In order of precedence: a rule consumes its words, so "port tack" is not also about tacks. */
const SPECIFIC_TOPIC_RULES: Rule<Topic[]>[] = [
  // These phrases contain a topic's keyword in another sense.
  [[], '(finish\\w*|rhumb) line|(my|our) current|run (me )?through'],
  [['upwind', 'reach', 'downwind'], 'points? of sail\\w*'],
  [['laylines'], 'lay.?lines?|over.?st(and|ood)\\w*|(windward|top|weather) marks?'],
  [
    ['shifts'],
    '(lifted|headed|wrong|right) tack|tack\\w* on (the )?(shifts|headers)|(wind ?)?shift\\w*|lift(s|ed)?|headers?|headed|knock\\w*|side of the (course|beat)|(which|left|right) side|(go|gone|went) (left|right)|tactics',
  ],
  [
    ['pointing'],
    'tacking angles?|upwind angles?|pointing|point (high|low|better|well)\\w*|pinch\\w*|footing|(too|sail\\w*) (high|low)(er)?|high enough',
  ],
  [['tacks'], 'tack(s|ing)? (on ?to|to|from) (port|starboard|stbd)'],
  [['gybes'], '[gj][yi]b(e|es|ed|ing)( (on ?to|to|from) (port|starboard|stbd))?'],
  [
    ['sideSpeed'],
    '(port|starboard|stbd)( tack)?|(one|each|either) (tack|side)|both (tacks|sides)|which tack (was|is) (faster|slower|better)',
  ],
  [['tacks'], 'tack(s|ed|ing)?'],
  [['tacks', 'gybes'], 'man(oeuvre|euver)s?|turns|boat.?handling'],
  [
    ['start'],
    'start(s|ed|ing)?|gun|line|pin|bias|favou?red end|committee|ocs|over early|(was i|were we) (late|early)(?=\\W*$)',
  ],
  [['heel'], 'heel\\w*( angle)?|flat(ter)?(?! water)|hik(e|ing)|over.?powered'],
  [['sea'], 'currents?|tides?|tidal|drift|waves?|swell|chop|sea'],
  [['legs'], `${LEG_REFERENCE_PATTERN}|${LEG_RANKING_PATTERN}`],
  [['upwind'], '(up.?wind|windward)( legs?)?|beats?|beating|close.hauled'],
  [['downwind'], 'down.?wind( legs?)?|runs?|running|deep(er)?|spinnaker|kite'],
  [['reach'], 'reaching( legs?)?|reaches|(the|a) reach'],
  [['legs'], 'legs?'],
  [['wind'], 'wind|windy|breeze|gusts?|tw[ds]'],
  [['wind', 'sea'], 'conditions|weather'],
];

/** The first match applies, and only when the question has no specific topic. */
const GENERAL_TOPIC_RULES: Rule<Topic>[] = [
  ['strengths', '(go|went|do|did|doing) (well|right)|strengths?|good at|positives'],
  [
    'overview',
    'improve\\w*|practi[sc]e|work on|(get|do) better|focus|los[et]|losing|loss(es)?|costs?|mistakes?|wrong|weak\\w*|fix|problems?|faults?|differently|done better',
  ],
  ['pointing', 'angles?|twa|height'],
  ['speed', 'speeds?|fast\\w*|slow\\w*|quick\\w*|pace|knots|vmg|sog|polars?|targets?'],
  ['totals', 'distance|how (far|long)|miles|duration'],
  [
    'overview',
    'summar\\w+|overall|debrief|advice|tips?|drills?|findings?|feedback|(run|talk) (me )?through|how did .{1,20} (do|go|sail)|how was (my|our|the|this) (sail|sailing|session|race|day)',
  ],
];

const FOLLOW_UP_PATTERN =
  /^\W*(why|how|how so|really)\W*$|\b(tell me more|explain|(fix|improve|practi[sc]e|about|for|is|was|did|does) (that|those|them|it\W*$))/i;

function createMatcher(pattern: string): RegExp {
  return new RegExp(`\\b(?:${pattern})\\b`, 'gi');
}

function findFirstMatch<Value>(rules: Rule<Value>[], question: string): Value | undefined {
  return rules.find(([, pattern]) => createMatcher(pattern).test(question))?.[0];
}

function listSpecificTopics(question: string): Topic[] {
  const topics = new Set<Topic>();
  let remainingText = question;
  for (const [ruleTopics, pattern] of SPECIFIC_TOPIC_RULES) {
    const unmatchedText = remainingText.replace(createMatcher(pattern), '');
    if (unmatchedText !== remainingText) ruleTopics.forEach((topic) => topics.add(topic));
    remainingText = unmatchedText;
  }
  // The pointing check covers only upwind sailing, so it cannot answer "too high downwind".
  if (topics.has('downwind') && !topics.has('upwind')) topics.delete('pointing');
  return [...topics].slice(0, MAX_TOPIC_COUNT);
}

export function hasRaceReference(question: string): boolean {
  return createMatcher(RACE_REFERENCE_PATTERN).test(question);
}

export function findUnrecordedSubject(question: string): string | undefined {
  return findFirstMatch(UNRECORDED_SUBJECT_RULES, question);
}

/** Returns the topics of the last of `questions`. A follow-up inherits those of the one before. */
export function listTopics(questions: string[]): Topic[] {
  const question = questions[questions.length - 1];
  const specificTopics = listSpecificTopics(question);
  if (specificTopics.length > 0 || findUnrecordedSubject(question)) return specificTopics;
  if (questions.length > 1 && FOLLOW_UP_PATTERN.test(question)) {
    return listTopics(questions.slice(0, -1));
  }
  const generalTopic = findFirstMatch(GENERAL_TOPIC_RULES, question);
  return generalTopic ? [generalTopic] : [];
}
