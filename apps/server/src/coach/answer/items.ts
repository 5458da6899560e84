import { RANKINGS, type Metric, type Question, type Ranking } from '../question/types';
import {
  formatOrdinal,
  getQuantityText,
  listPhrases,
  type Quantity,
  type QuantityValues,
} from './quantities';
import type { Scope } from './scope';
import { capitalizeText, joinLines, joinPhrases, joinSentences } from './sentences';

// The operations that races, legs, marks, manoeuvres and points of sail share.

export interface Item {
  /** Such as `Beat 1`. */
  name: string;
  /** Such as `On Beat 1`. */
  introduction: string;
  values: QuantityValues;
  /** Sentences that follow the values, except in a long list. */
  note?: string;
}

export interface ItemQuery {
  /** It ranks the items, and is quoted first. */
  quantity: Quantity;
  /** They are quoted after it, unless the question names `quantity` and there are several items. */
  details: Quantity[];
  isQuantityNamed: boolean;
  /** The items' notes explain `quantity`, so every item that is quoted has its note. */
  isExplainedByNotes?: boolean;
  /** Ranks by `quantity` divided by `durationS`, so that a short item has no advantage. */
  isRankedByRate?: boolean;
}

const MAX_NOTED_ITEM_COUNT = 3;
/** Two values that differ by less than this fraction are described as nearly equal. */
const MIN_CLEAR_DIFFERENCE_FRACTION = 0.02;
/** The wind alone changes a boat's speed by this fraction from one leg to the next. */
const MAX_CONSISTENT_RANGE_FRACTION = 0.1;
const OPPOSITE_RANKINGS: Record<Ranking, Ranking> = {
  best: 'worst',
  worst: 'best',
  most: 'least',
  least: 'most',
};
const RATE_EXTREMES = ['was worst for its length', 'was best for its length'];

export function listRankings({ operations }: Question): Ranking[] {
  return RANKINGS.filter((ranking) => operations.includes(ranking));
}

export function isComparison(question: Question): boolean {
  return (
    listRankings(question).length > 0 ||
    question.operations.includes('compare') ||
    question.operations.includes('trend')
  );
}

export function hasValue({ values }: Item, quantity: Quantity): boolean {
  return typeof values[quantity] === 'number';
}

/** Returns the quantity of the question's first metric that is in `quantitiesByMetric`. */
export function findNamedQuantity(
  { metrics }: Question,
  quantitiesByMetric: Partial<Record<Metric, Quantity>>,
): Quantity | undefined {
  return metrics.flatMap((metric) => quantitiesByMetric[metric] ?? []).at(0);
}

export function describeValues(item: Item, quantities: Quantity[], { units }: Scope): string {
  const phrases = listPhrases(item.values, quantities, units);
  return phrases.length > 0 ? `${item.introduction} you ${joinPhrases(phrases)}.` : '';
}

function describeItem(
  item: Item,
  { quantity, details, isQuantityNamed }: ItemQuery,
  scope: Scope,
): string {
  if (!isQuantityNamed) return joinSentences([describeValues(item, details, scope), item.note]);
  const otherQuantities = details.filter((detail) => detail !== quantity);
  const otherPhrases = joinPhrases(listPhrases(item.values, otherQuantities, scope.units));
  return joinSentences([
    describeValues(item, [quantity], scope),
    otherPhrases && `You ${otherPhrases}.`,
    item.note,
  ]);
}

function isHighestRequested(ranking: Ranking, quantity: Quantity, { metrics }: Question): boolean {
  const { isLowerBetter = false } = getQuantityText(quantity);
  if (ranking === 'best' || ranking === 'worst') return (ranking === 'best') !== isLowerBetter;
  // The most gained is the least lost, and the reverse.
  const isInverted = isLowerBetter ? metrics[0] === 'gain' : metrics.includes('loss');
  return (ranking === 'most') !== isInverted;
}

/** Every item must have `quantity`. Ties resolve as in `rankManoeuvres`, which Replay uses. */
function findExtreme(
  items: Item[],
  { quantity, isRankedByRate }: ItemQuery,
  ranking: Ranking,
  { question }: Scope,
): { item: Item; rankedItems: Item[]; conclusion: string } {
  const getScore = ({ values }: Item): number =>
    (values[quantity] ?? 0) / (isRankedByRate ? values.durationS || 1 : 1);
  const sortedItems = items.toSorted((a, b) => getScore(b) - getScore(a));
  const [highestText, lowestText] = isRankedByRate
    ? RATE_EXTREMES
    : getQuantityText(quantity).extremes;
  const isHighest = isHighestRequested(ranking, quantity, question);
  const rankedItems = isHighest ? sortedItems : sortedItems.toReversed();
  const [item] = rankedItems;
  return {
    item,
    rankedItems,
    conclusion: `${capitalizeText(item.name)} ${isHighest ? highestText : lowestText}`,
  };
}

export function describeExtreme(
  items: Item[],
  query: ItemQuery,
  ranking: Ranking,
  scope: Scope,
): string {
  const { item, conclusion } = findExtreme(items, query, ranking, scope);
  const phrases = listPhrases(item.values, [query.quantity, ...query.details], scope.units);
  return joinSentences([
    `${conclusion}: you ${joinPhrases(phrases)}.`,
    (query.isExplainedByNotes || query.details.length > 0) && item.note,
  ]);
}

function rankItems(
  items: Item[],
  query: ItemQuery,
  [ranking, otherRanking]: Ranking[],
  scope: Scope,
): string[] {
  if (scope.question.operations.includes('rankAll')) {
    const { rankedItems, conclusion } = findExtreme(items, query, ranking, scope);
    return [`${conclusion}. In order:`, listItems(rankedItems, query, scope)];
  }
  const oppositeRanking = OPPOSITE_RANKINGS[ranking];
  const details = otherRanking === oppositeRanking ? query.details : [];
  return [
    describeExtreme(items, query, ranking, scope),
    describeExtreme(items, { ...query, details }, oppositeRanking, scope),
  ];
}

function listItems(items: Item[], query: ItemQuery, scope: Scope): string {
  const { quantity, details, isQuantityNamed, isExplainedByNotes } = query;
  const hasNotes =
    isExplainedByNotes ||
    scope.question.operations.includes('explain') ||
    (!isQuantityNamed && items.length <= MAX_NOTED_ITEM_COUNT);
  const quantities = isQuantityNamed ? [quantity] : [quantity, ...details];
  return joinLines(
    items.map((item) =>
      joinSentences([describeValues(item, quantities, scope), hasNotes && item.note]),
    ),
  );
}

/** Returns the range of `quantity` over `items`, as a fraction of its largest magnitude. */
function calculateRangeFraction(items: Item[], quantity: Quantity): number {
  const values = items.map((item) => item.values[quantity] ?? 0);
  return (Math.max(...values) - Math.min(...values)) / Math.max(...values.map(Math.abs));
}

export function comparePair(item: Item, otherItem: Item, quantity: Quantity): string {
  const [higherText, lowerText] = getQuantityText(quantity).comparatives;
  const isHigher = (item.values[quantity] ?? 0) > (otherItem.values[quantity] ?? 0);
  const isClear =
    calculateRangeFraction([item, otherItem], quantity) >= MIN_CLEAR_DIFFERENCE_FRACTION;
  return `${capitalizeText(item.name)} ${isHigher ? higherText : lowerText} than ${otherItem.name}${isClear ? '' : ', but only just'}.`;
}

/** A trend compares the last of `items` with the first. */
function describeComparison(items: Item[], query: ItemQuery, scope: Scope): string {
  const { metrics, operations } = scope.question;
  if (operations.includes('trend'))
    return comparePair(items[items.length - 1], items[0], query.quantity);
  const ranking = metrics[0] === 'loss' || operations.includes('nameWorse') ? 'worst' : 'best';
  const { rankedItems, conclusion } = findExtreme(items, query, ranking, scope);
  return items.length === 2 && !query.isRankedByRate
    ? comparePair(rankedItems[0], rankedItems[1], query.quantity)
    : `${conclusion}.`;
}

function describeSpread(items: Item[], query: ItemQuery, scope: Scope): string {
  const isConsistent =
    calculateRangeFraction(items, query.quantity) <= MAX_CONSISTENT_RANGE_FRACTION;
  return joinSentences([
    isConsistent ? 'They were consistent.' : 'They varied.',
    ...rankItems(items, { ...query, details: [] }, ['best'], scope),
  ]);
}

/**
 * Returns text such as `Beat 2 was the 2nd best of your 3 beats, by VMG.` `allItems` includes `item`.
 * Returns an empty string unless `item` and another have `quantity`.
 */
export function describeRank(
  item: Item,
  allItems: Item[],
  {
    quantity,
    quantityName,
    pluralNoun,
  }: { quantity: Quantity; quantityName: string; pluralNoun: string },
): string {
  const items = allItems.filter((candidate) => hasValue(candidate, quantity));
  if (items.length < 2 || !hasValue(item, quantity)) return '';
  const sign = getQuantityText(quantity).isLowerBetter ? -1 : 1;
  const getScore = ({ values }: Item): number => sign * (values[quantity] ?? 0);
  const rank = items.filter((other) => getScore(other) > getScore(item)).length + 1;
  const [bestText, worstText] = items.length === 2 ? ['better', 'worse'] : ['best', 'worst'];
  const rankText =
    { 1: bestText, [items.length]: worstText }[rank] ?? `${formatOrdinal(rank)} best`;
  return `${capitalizeText(item.name)} was the ${rankText} of your ${items.length} ${pluralNoun}, by ${quantityName}.`;
}

/** Describes, ranks or compares the items that have `query.quantity`. Returns paragraphs. */
export function describeItems(allItems: Item[], query: ItemQuery, scope: Scope): string[] {
  const { question, units } = scope;
  const items = allItems.filter((item) => hasValue(item, query.quantity));
  if (items.length <= 1) return items.map((item) => describeItem(item, query, scope));

  const isSpread = question.operations.includes('spread');
  if (!isComparison(question) && !isSpread) return [listItems(items, query, scope)];

  const phrases = items.flatMap(({ values }) => listPhrases(values, [query.quantity], units));
  if (new Set(phrases).size === 1) {
    return [`You ${phrases[0]} each time.`, listItems(items, query, scope)];
  }
  const rankings = listRankings(question);
  if (rankings.length > 0) return rankItems(items, query, rankings, scope);
  if (isSpread) return [describeSpread(items, query, scope)];
  return [describeComparison(items, query, scope), listItems(items, query, scope)];
}
