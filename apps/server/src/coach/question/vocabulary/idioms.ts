import { OUR, WE, type VocabularyEntry } from './entry';

/** Excludes "best beat for VMG", which names the measure to rank by. */
const RANKED_NOUN =
  '(?:tack|gybe|manoeuvre|leg|beat|run|reach|race)\\b(?! (?:for|by|in terms|speed|vmg|angle|time|recovery))';
const RANK =
  '(?:first|second|third|(four|fif|six|seven|eigh|nin|ten)th|\\d+(?:st|nd|rd|th)|last|leading|mid fleet)';
const CAUSE_GROUP =
  '(?:speed|pace|slow(?:er)?|handling|manoeuvres|tactic\\w*|strategy|f[ua]rther|wrong (?:way|side))';
const PERFORMANCE =
  '(?:better|worse|best|faster|quicker|slower|(?<!wind )speed|pace|vmg|polar|perform\\w*)';
const WIND_STRENGTH = `(?:windier|breezier|it (?:was|got|went) (?:windy|light(?:er)?)
  |(?:in|with) (?:the )?(?:(?:light|strong|heavy)(?:er)?|heavier|more|less)
  (?: (?:or|vs) \\w+)? (?:winds?|airs?|breeze|stuff|pressure))`;
const FEW = '(?:two|three|four|five|few|[2-5])(?! (seconds?|minutes?))';

/** Phrases that contain a keyword in another sense. */
export const IDIOM_ENTRIES: VocabularyEntry[] = [
  [`(?<=(best|worst|top|est) )${FEW}|${FEW}(?= (best|worst|\\w+est)\\b)`, 'rankAll'],
  [`${FEW}(?= (\\w+ )?(drills|exercises|things|tips|priorities|areas|take ?aways))`, 'rankAll'],
  ['^rank', 'best', 'rankAll'],
  [`best(?= ${RANKED_NOUN})`, 'best', 'rankOverall'],
  [`worst(?= ${RANKED_NOUN})`, 'worst', 'rankOverall'],
  ['(worst|costliest) (moment|part|bit|spell|patch)|low(est)? point', 'legs', 'loss', 'most'],
  ['(?<=(tacks?|gybes?|_) )(before|after) the (start|gun)'],
  ['(move|moving|climb|get) up the fleet', 'advise'],
  [
    `(time|seconds|metres) go|where is the time
    |le(ave|ft) (\\w+ ){1,2}(out there|on the (course|water))|f[ae]ll apart|(go|went) backwards
    |won (or|and) lost|(get|got|slip\\w*) away( from (me|us))?$|off the pace
    |how much (faster|quicker|better|sooner|earlier) (could|would) ${WE}( have)?( finish\\w*)?
    |how much (can|could|would) ${WE} (have )?gain(ed)?`,
    'loss',
  ],
  // "Would we have gained by footing?" asks about the alternative that it names, not for a drill.
  [
    `^(would|could) ${WE} have (gained|(done|been|gone) (better( off)?|faster|quicker))(?= (by|if|from|\\w+ing)\\b)`,
  ],
  // "Was it speed or tactics?"
  [`${CAUSE_GROUP}(?= (\\w+ ){0,4}(or|vs) (\\w+ ){0,4}${CAUSE_GROUP}\\b)`, 'causeGroups'],
  [
    '(?<=(did|has) the )(wind|breeze)(?= (shift|veer|back|swing|swung|clock|move|go (left|right)))',
    'wind',
    'shifts',
    'trend',
  ],
  // "Were we faster in light air?" is about the boat, and not about the wind.
  [
    `(?<=\\b${PERFORMANCE} .*)${WIND_STRENGTH}|${WIND_STRENGTH}(?=.* ${PERFORMANCE}\\b)`,
    'speedByWind',
  ],
  // The wind is only the setting of "What angle is right in this breeze?"
  [
    `(?<=\\w )(in|for|given) ((this|that|these|those)( much)?|\\d+ (knots|kn|kts) of) (winds?|breeze|conditions)`,
  ],
  ['(done with )?(more|fewer|less)(?= (tacks|gybes|manoeuvres)($| than))', 'count'],
  [
    `(hit\\w*|on|make|making|to|off) ${OUR} numbers|right speed|aim(ing)? (for|at)
    |(speed|angle|fast) should ${WE}|ideal|fast enough(?! to)`,
    'polar',
  ],
  [
    `(where|what) (is|are) ${OUR} (\\w+ )?gains?|what (now|next)$|(quick|easy|easi)(est)? wins?
    |should ${WE} try`,
    'advise',
  ],
  [
    '(long|time) between (my |our )?tacks|long tack|zig ?zag\\w*',
    'tacks',
    'count',
    'legs',
    'upwind',
  ],
  [
    `(wasnt|werent|not|didnt|couldnt) (${WE} )?((go|sail|do) )?(any )?(faster|quicker|better|win)`,
    'loss',
  ],
  [
    `(c[oa]me|coming|finish(ed|ing)?|ended up|dropped to|fell to) (dead )?${RANK}
    |(?<=${WE} )(was|were) ${RANK} (at|round|to) the (\\w+ )?(mark|_)`,
    'loss',
  ],
  [`gaps? between (?=${OUR} |_)`, 'compare'],
  [
    `tack(ed|ing)? (in|at) the (right|wrong|best) (places?|times?|spots?|moments?)
    |(where|when) should ${WE} (have )?tack(ed)?$|\\w+ side of (a|the|any) shifts?`,
    'shifts',
  ],
  ['(right|wrong|first|this|hard|good) time|(been|am|im|are|were) (working on|practising)'],
  [
    `(holes?|(light|soft|dead) (patch(es)?|spots?))( (on|in) the (course|wind))?|groove
    |boat moving`,
    'speed',
    'explain',
  ],
  [
    `(?<=speed )(or|vs|compared (to|with))(?= (${OUR} )?(boat )?(handling|manoeuvres|tack|gyb|rounding|start))`,
    'loss',
    'compare',
  ],
  [
    `(seconds|metres|figures?|numbers?) come from|(me|us) or the (wind|boat|conditions)
    |(un)?lucky?`,
    'loss',
  ],
  [
    '(how (long|much|often) .*)?(under|below) (average( speed)?|\\d+ (knots?|kn|kts))',
    'speed',
    'explain',
  ],
  ['how (long|big) was the course|course length', 'distance'],
  [
    '(windward leeward|triangle|trapezoid|(kind|type|sort) of) course|course (shape|layout)',
    'legs',
    'count',
  ],
  ['(than|to|with) most( \\w+)?', 'fleet'],
  ['(middle|rest) of the race|mid race', 'legs'],
  [
    '(drop|fall|tail)\\w* off|r[au]n out of (steam|energy|gas)|los[et] (focus|concentration)',
    'trend',
  ],
  [
    `(?<=(faster|quicker) (or|and) (just )?|rival )(high|low)er
    |(high|low)er(?= (or|and) (just )?(faster|quicker))`,
    'angle',
  ],
  ['an improvement', 'compare'],
  ['at the (start|end) (than|or|vs)( at)? the (start|end)', 'trend'],
  ['f[ua]rthest (off|from|below)', 'worst'],
  ['(?<=(was i|were we|while|when) )racing', 'races'],
  ['(catch|caught) up', 'fleet', 'rank', 'gain'],
  ['achilles heel', 'loss'],
  ['(moments|bits|parts)(?= (\\w+ ){1,2}(replay|review|watch))', 'loss'],
  ['(?<=(which|what) .*)needs? (\\w+ ){0,2}(work|attention)', 'loss', 'advise', 'compare'],
  [
    `(my|our) current|rhumb line|at least|at all|as well|by the way|fast enough to|a bit
    |right now|is (he|she|that) (right|true|fair)|are they right|all (the way|over the place)
    |it all|(?<=(after|of|in) )all(?! (my|our|the|day))|to be fair
    |(one|a|in a) line(?= summary|$)|(relative to|for|given|considering) the conditions
    |in the long run|plain english|point out|(which|what) (one )?is it|of course|on the whole
    |long story short|(he|she) (says?|said|thinks|reckons)`,
  ],
  [
    `(run|talk|walk|take) (me |us )?through|bottom line
    |(quick|short|brief) (summary|overview|recap|version|run ?down|review|debrief|report|look)`,
    'overview',
  ],
  [
    '(for|before|in) (the |my |our )?next \\w+|next (time|race|week|weekend|session|regatta)',
    'advise',
  ],
  [`where (should|do) ${WE} (start|begin)$|start (practising|working on)`, 'advise'],
  [
    `what (is|are)( an?)?(?= (vmg|twa|twd|tws|sog|polars?|percent polar|laylines?|line bias|speed kept|recovery time|overstanding|headers?|lifts?)$)`,
    'define',
  ],
  [
    `what (do|does)(?=.* mean)|meaning of|meant by|stand for|define
    |how (is|are|do you)(?=.* (calculated?|measured?|work(ed)? out|graded?)\\b)|calculated?`,
    'define',
  ],
];
