import { CHECK_NAMES, getCheckName, type CheckName, type Finding } from '@luffline/core';
import {
  CHECK_TEXTS,
  describeFinding,
  STORED_UNITS,
  type CoachContext,
  type CoachRequest,
} from '@luffline/protocol';

import {
  findUnrecordedSubject,
  hasRaceReference,
  listTopics,
  type Topic,
} from './classifyQuestion';
import { describeSea, describeShifts, describeWind } from './describeConditions';
import { describeLegs, describeOverstands, describeShiftGains } from './describeLegs';
import {
  describeHeel,
  describeLiftedTack,
  describeManoeuvres,
  describePointOfSail,
  describeSideSpeeds,
  describeStarts,
  describeTotals,
} from './describeStatistics';
import { joinPhrases, joinSentences } from './sentences';

const MAX_LISTED_FINDING_COUNT = 3;
const UPWIND_CHECK_NAMES: CheckName[] = [
  'tacks',
  'pointing',
  'sideSpeed',
  'shifts',
  'laylines',
  'heel',
];

const SOURCE_NOTE = 'Answered from your findings and statistics, without an AI model.';
const NO_ANSWER_TEXT = 'I cannot answer that from this session’s numbers.';
const TOPIC_LIST_TEXT =
  'You can ask about your tacks, gybes, speed, pointing, legs, shifts, laylines, start, heel or the conditions, or what to practise.';

function quoteFinding(finding: Finding): string {
  const { title, evidence, drill } = describeFinding(finding, STORED_UNITS);
  return `${title}. ${evidence}\nTo practise: ${drill}`;
}

function quoteFindings({ findings }: CoachContext, checkNames: readonly CheckName[]): string[] {
  return findings
    .filter((finding) => checkNames.includes(getCheckName(finding)))
    .slice(0, MAX_LISTED_FINDING_COUNT)
    .map(quoteFinding);
}

function describeCheck({ findings, skippedChecks }: CoachContext, checkName: CheckName): string {
  const finding = findings.find((candidate) => getCheckName(candidate) === checkName);
  if (finding) return quoteFinding(finding);
  const { name, requirement } = CHECK_TEXTS[checkName];
  return skippedChecks.includes(checkName)
    ? `${name}: there is too little data to judge. ${requirement}`
    : '';
}

function joinCheckNames(checkNames: CheckName[]): string {
  return joinPhrases(checkNames.map((checkName) => CHECK_TEXTS[checkName].name.toLowerCase()));
}

function describeSkippedChecks({ skippedChecks, statistics }: CoachContext): string[] {
  const skippedNames = joinCheckNames(skippedChecks);
  return [
    describeTotals(statistics),
    skippedNames && `There is too little data to judge: ${skippedNames}.`,
  ];
}

/** Returns paragraphs, of which some may be empty. */
function describeTopic(topic: Topic, request: CoachRequest): string[] {
  const { statistics, conditions } = request;
  switch (topic) {
    case 'tacks':
      return [describeManoeuvres(statistics.tacks, 'tack'), describeCheck(request, topic)];
    case 'gybes':
      return [describeManoeuvres(statistics.gybes, 'gybe'), describeCheck(request, topic)];
    case 'pointing':
      return [describePointOfSail(statistics, 'upwind'), describeCheck(request, topic)];
    case 'sideSpeed':
      return [describeSideSpeeds(statistics), describeCheck(request, topic)];
    case 'shifts':
      return [
        joinSentences([
          describeShifts(conditions),
          describeLiftedTack(statistics),
          describeShiftGains(statistics),
        ]),
        describeCheck(request, topic),
      ];
    case 'laylines':
      return [describeOverstands(statistics), describeCheck(request, topic)];
    case 'start':
      return [describeStarts(statistics), describeCheck(request, topic)];
    case 'heel':
      return [describeHeel(statistics), describeCheck(request, topic)];
    case 'upwind':
      return [
        describePointOfSail(statistics, topic),
        ...quoteFindings(request, UPWIND_CHECK_NAMES),
      ];
    case 'reach':
      return [describePointOfSail(statistics, topic)];
    case 'downwind':
      return [describePointOfSail(statistics, topic), ...quoteFindings(request, ['gybes'])];
    case 'legs':
      return describeLegs(statistics, request.question);
    case 'wind':
      return [describeWind(conditions), describeShifts(conditions)];
    case 'sea':
      return [describeSea(conditions)];
    case 'speed':
      return [
        describeTotals(statistics),
        describePointOfSail(statistics, 'upwind'),
        describePointOfSail(statistics, 'downwind'),
        ...quoteFindings(request, ['pointing', 'sideSpeed', 'heel']),
      ];
    case 'totals':
      return [describeTotals(statistics)];
    case 'strengths':
      return describeSkippedChecks(request);
    case 'overview':
      return request.findings.length > 0
        ? quoteFindings(request, CHECK_NAMES)
        : describeSkippedChecks(request);
  }
}

function describeScope({ statistics: { raceNumber }, question }: CoachRequest): string {
  if (raceNumber !== null) return `These figures are for race ${raceNumber}.`;
  return hasRaceReference(question)
    ? 'These figures are for the whole session. To ask about one race, choose it in the summary first.'
    : '';
}

function describeTopics(topics: Topic[], request: CoachRequest): string[] {
  const { conditions } = request;
  return [
    describeScope(request),
    conditions.wind ? '' : describeWind(conditions),
    ...topics.flatMap((topic) => describeTopic(topic, request)),
  ];
}

/** Answers without a model, by quoting the findings and statistics on the question's topics. */
export function answerFromFindings(request: CoachRequest): string {
  const earlierQuestions = request.recentTurns.map(({ question }) => question);
  const topics = listTopics([...earlierQuestions, request.question]);
  const unrecordedSubject = findUnrecordedSubject(request.question);
  const paragraphs = [
    unrecordedSubject && `I have no data on ${unrecordedSubject}.`,
    !unrecordedSubject && topics.length === 0 && NO_ANSWER_TEXT,
    ...(topics.length > 0 ? describeTopics(topics, request) : [TOPIC_LIST_TEXT]),
  ].filter(Boolean);
  // Related topics can quote the same paragraph.
  return [...new Set(paragraphs), SOURCE_NOTE].join('\n\n');
}
