import { OUR, WE, type VocabularyEntry } from './entry';

const SIDE = '(?:port|starboard)';
const COMPETITOR = '(?:boats?|guys?|sailors?|teams?|crews?)(?! (?:speed|handling|work))';
const MARK = '(?:mark roundings?|marks?|roundings?|buoys?|gates?)';

export const SUBJECT_ENTRIES: VocabularyEntry[] = [
  ['points? of sail\\w*', 'upwind', 'reach', 'downwind'],
  ['who(se?)?(?! (is |was )?(right|the (?!\\w+est|winner|leader)))', 'fleet', 'nameBoat'],
  [`(which |(?<=the \\w+est ))${COMPETITOR}`, 'fleet', 'nameBoat'],
  [`(next|nearest) ${COMPETITOR}|boat (in front|ahead|behind)`, 'fleet', 'compareAdjacent'],
  [
    `(?<=${WE} )beat(?! (${OUR} )?(polar|target))|beat (me|us|him|her|them)|beaten
    |${WE} (win|won|have won)`,
    'fleet',
  ],
  [
    'overt(ake|ook|aken)|pass(ed)?(?! (_|(the|a) (?!boat)))|g[eo]t past|the lead$|ever (ahead|leading)',
    'fleet',
    'rank',
    'list',
  ],
  [
    `where did ${WE} (finish|come|place|end up|rank)|how did ${WE} (place|rank)
    |(what|which|my|our|finishing|final) (position|place|rank\\w*)(?! (on|along) the (start )?line)
    |places|(?<=(lose|lost|gain|gained) )a place|positions|(top|bottom) half|(near|at|in) the front|podium|gaps?
    |where (was i|were we)(?= ((relative|compared|against|vs|in) (\\w+ ){1,4})?(at|round) (the )?(\\w+ )?(_|${MARK}|finish))
    |(how far|was i|were we) (behind|ahead|leading)(?! the (start )?line)`,
    'fleet',
    'rank',
  ],
  [
    `rival|opponent|(lead|leading|top|winning|that) ${COMPETITOR}|winners?|leaders?|training partner
    |(he|she)(?=.* (i|me|we|us|gain\\w*)\\b)|him|boat [ab]|theirs?|(?<=than )them`,
    'fleet',
    'rival',
  ],
  [
    `fleets?|rivals|opponents|competitors?|competition|opposition|(an)?other ${COMPETITOR}
    |${COMPETITOR} (in front|ahead|behind)
    |others|(every|any)(one|body)( else)?|the rest(?! of)|results?|(?<=than )(me|us|mine|ours)`,
    'fleet',
  ],
  [
    `laylines?|over(stand|stood|laid|lay|shoot|shot)\\w*|(lay|fetch) the
    |c[oa]me in(to .*)? on (port|starboard)
    |(?<!start )approach(es|ed)?(?! (to |at )?the (start|line|gun|leeward|bottom|gate|finish))
    |tack(ed|ing)? (too (early|late|soon)|earlier|later|sooner)$
    |tack(ed|ing)? too (early|late|soon)(?=.* (mark|_))|tack(ed|ing)? for the mark`,
    'laylines',
  ],
  [
    `side of (the )?(course|beat|run|track|_)|(left|right|favoured|correct|wrong)( hand)? side
    |(right|wrong|same) way|side (paid|pay|was favoured)
    |(go|gone|went|going) (left|right)(?<!(what|things) (went|go) right)|(left|right) (pay|paid)
    |the (left|right)(?=$| (have|was|been|better|worse|faster|favoured|work))
    |(?<!(shift|go|swing|wind) )left or (the )?right|corners?|leverage
    |(up|down|in|played?) the middle(?! of (?!the (course|beat|run)))|way (paid|pay)
    |(to|on) the (left|right)(?! (tack|gybe|end))`,
    'courseSide',
  ],
  [
    `(lifted|headed|wrong|right|favoured) tack|tack was favoured|(wind )?shift\\w*|lift(s|ed)?
    |headers?|headed|knock(s|ed)?|(in|out of) phase|oscillat\\w+|veer\\w*|backed|left(y|ies)
    |right(y|ies)|persistent|backing|(wind|breeze) (back|swing|swung|move|clock)\\w*( round)?
    |tactic\\w*|strateg\\w+|decisions?( making)?|read(ing)? the (wind|breeze)`,
    'shifts',
  ],
  ['(double|quick pairs? of)(?= (tack|gybe))', 'count'],
  ['tack(ing)? angles?|tack(ing)? through', 'tacks', 'angle'],
  [
    `(?<=${SIDE} )(tack|gybe|board)
    |(on|by) (one|each|either|which|both|the other) (tacks?|gybes?)(?! (did i|did we) lose)
    |(one|each|either|which|both|other|better|weaker|faster|slower|weak|strong|slow|fast|good|bad) sides?
    |(which|one) tack(?= (\\w+ ${WE} )?point)
    |(which|one) tack (was i|were we|am i|are we|(was |is )?(faster|slower|quicker|better))
    |which (way|direction)(?= \\w+ ${WE} (tack|gybe))|one way|tack to tack
    |between (the )?(two )?tacks$|symmetr\\w+`,
    'sides',
  ],
  [
    `(extra|more|less|unnecessary|additional) (distance|metres)|route
    |efficient (was )?(my|our|the) (course|track|path)|(straight|efficient) (line|course)
    |wander\\w*|sail too far|f[ua]rther than (i |we )?(needed|had|necessary|should)
    |(shortest|shorter|longer|long|direct) (course|way|path|distance)`,
    'route',
    'distance',
  ],
  [
    `capsiz\\w+|in irons|head to wind|(get|got) stuck(?! (in|under|behind))|f[ae]ll in
    |turtle\\w*|broach\\w*|wipe(d)? ?out|becalmed|halt|swim\\w*|flip(ped)?|ran aground
    |(a|any|dead|the) stops?|standstill|parked( up)?|stopped|(?<=did (i|we) .*)(stop|park)( up)?`,
    'stops',
  ],
  ['port', 'port'],
  ['starboard', 'starboard'],
  [
    `(windward|top|weather|upwind) ${MARK}|bear ?aways?
    |(hoist(ed|ing)?|set(ting)?) ${OUR} (kite|spinnaker)|((kite|spinnaker) )?hoists?
    |(kite|spinnaker) sets?`,
    'marks',
    'upwind',
  ],
  [
    `(leeward|bottom|downwind) ${MARK}|gates?
    |(drop(ped|ping)?|dous(e|ed|ing)) ${OUR} (kite|spinnaker)|douses?
    |(the|my|our|kite|spinnaker) drops?(?! in)`,
    'marks',
    'downwind',
  ],
  [`(wing|gybe|reach|reaching) ${MARK}`, 'marks', 'reach'],
  [
    `marks? out of \\w+|out of (ten|10)
    |(score|grade)(?= (me|us|${OUR} (sailing|day|race|session|performance))\\b)`,
    'assess',
  ],
  [`${MARK}|round(ed)?(?! the course)`, 'marks'],
  ['tack(s|ed|ing)?|(go|going|went|come|coming|came) about', 'tacks'],
  ['gyb(e|es|ed|ing)', 'gybes'],
  [
    `(turn|turning|exit) angles?|turn(ed|ing)? (through|too (far|much|wide))
    |((come|coming|came) out|exit\\w*)(?=.* too (high|low|deep))`,
    'angle',
  ],
  ['over ?(steer|turn|rotat)\\w*(?!.* _)', 'tacks', 'angle'],
  ['over ?(steer|turn|rotat)\\w*', 'angle'],
  ['(?<=(which|_|est) )(manoeuvre|turn)', 'tacks', 'gybes', 'rankTogether'],
  ['(?<=_ .*)(each|per) (manoeuvre|turn)'],
  [
    `manoeuvres?|crew ?work|(?<=how (did|was) (the|my|our) )crew|foredeck|turns
    |(each|per|a) turn|handling`,
    'tacks',
    'gybes',
  ],
  ['(from )?start to finish', 'races'],
  ['elapsed', 'races', 'duration'],
  ['finish\\w*( line)?|(?<=(at|was) the )end of the race', 'finish', 'races'],
  [
    `pin( end)?|bias(ed)?|(favoured|right|wrong|correct|which|boat) end|committee
    |square(?=.* line)|(?<=line )square`,
    'start',
    'bias',
  ],
  [
    `ocs|over early|(have|had|need) to go back|(back|behind)(?= (was i |were we )?at the (gun|start))
    |(behind|from|over|to|on|along|cross\\w*) the (start\\w* )?line
    |(?<=(was i|were we) (too )?)(late|early|on time|over)(?=$| (at|to|for|on) (the|my|our) (start|gun|_)| or| in _)
    |(how|seconds) (late|early)`,
    'start',
    'lineDistance',
  ],
  [
    `(pre ?)?start(s|ed|ing)?|gun|line|getaway|trigger|countdown|sequence|(front|second) row
    |at go|first (\\w+ )?(seconds|minutes?)`,
    'start',
  ],
  [
    `heel\\w*( angles?)?|angle of heel|flat(ter)?(?! water)|hik(e|ed|ing)
    |(over|under|de)power\\w*|lean\\w*|tip(ped|ping)? over|tilt\\w*
    |(?<=(boat|her|it) )(level|balanced?)|upright`,
    'heel',
  ],
  ['currents?|tides?|tidal|drift|stream', 'current'],
  ['waves?( height)?|wavy|swell|chop|choppy|seas?( state)?|lumpy|rough|flat water', 'waves'],
  ['(close|closer) to the wind', 'angle', 'upwind'],
  ['(true )?wind angles?|(?<=(angle|degrees|close|high|point).*)(to|off|from) the wind', 'angle'],
  [
    `(?<!degrees |far )off the (wind|breeze)|(with|before) the (wind|breeze)
    |(with|under) (the )?(kite|spinnaker)`,
    'downwind',
  ],
  ['(into|against|up) the (wind|breeze)|to (windward|weather)|close hauled', 'upwind'],
  ['windiest|strongest (wind|breeze)|(wind|breeze) (the )?strongest', 'wind', 'most'],
  ['(in|through) the (lulls?|light (patches|spots|stuff))', 'speed', 'explain'],
  [
    '(wind|breeze) (build|built|drop(ped)?|died?|increased?|eased?|pick(ed)? up|fill(ed)? in)',
    'wind',
    'speed',
    'trend',
  ],
  ['gust\\w*|puff\\w*|lulls?|(max|maximum|peak) (wind( speed)?|tws)', 'wind', 'spread'],
  ['lightest', 'wind', 'least'],
  [
    `wind (speed|strength)s?|wind(y|ier)|breezy|blow\\w*|tws|force|beaufort
    |how (much|strong was the) (wind|breeze)|(more|less|enough) (wind|breeze|pressure)
    |(wind|breeze) (\\w+ )?(light|strong|heavy)\\w*
    |(light|strong|heavy)(er)? (winds?|airs?|breeze)`,
    'wind',
    'speed',
  ],
  ['wind direction|winds?|breeze|pressure|twd', 'wind'],
  ['conditions|weather', 'wind', 'waves'],
  ['(?<=average .*)on the beats?', 'upwind'],
  ['(?<=average .*)on the runs?', 'downwind'],
  ['beats?|upwinds', 'legs', 'upwind'],
  ['runs?|downwinds', 'legs', 'downwind'],
  ['reaches|(?<=(the|a|my|our|which|each|best|worst|est) )reach', 'legs', 'reach'],
  ['upwind|windward|beating', 'upwind'],
  ['downwind|leeward|running|spinnaker|kite|gennaker', 'downwind'],
  ['reaching|reach(?= (speed|leg))', 'reach'],
  ['leg by leg|splits', 'legs', 'list'],
  [
    `legs?|laps?|(part|section|bit) of the (race|course)
    |(the|what) course(?= did|$)(?<!round the course)`,
    'legs',
  ],
  ['(whole|entire|full) (session|day|sail)|all day|(of|for) the (day|session)', 'wholeSession'],
  [
    'races|race by race|(?<=(which|what|each|every|per|best|worst|est|better) )race',
    'races',
    'eachRace',
  ],
  ['race', 'races'],
];
