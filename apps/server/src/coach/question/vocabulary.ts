import type { Term } from './types';

/**
 * `pattern` is a regular expression that must match whole words of normalised text, in which `_`
 * stands for the words that an earlier entry consumed.
 */
type Entry = [pattern: string, ...terms: Term[]];

const WE = '(?:i|we)';
const OUR = '(?:my|our|the)';
const SIDE = '(?:port|starboard)';
/** Excludes "best beat for VMG", which names the measure to rank by. */
const RANKED_NOUN =
  '(?:tack|gybe|manoeuvre|leg|beat|run|reach|race)\\b(?! (?:for|by|in terms|speed|vmg|angle|time|recovery))';
const PLACE =
  '(?:first|second|third|(four|fif|six|seven|eigh|nin|ten)th|\\d+(?:st|nd|rd|th)|last|leading|mid fleet)';
const FEW = '(?:two|three|four|five|few|[2-5])(?! (seconds?|minutes?))';
const MARK = '(?:mark roundings?|marks?|roundings?|buoys?|gates?)';

/** Phrases that contain a keyword in another sense. */
const IDIOMS: Entry[] = [
  [`(?<=(best|worst|top|est) )${FEW}|${FEW}(?= (best|worst|\\w+est)\\b)`, 'rankAll'],
  ['^rank', 'best', 'rankAll'],
  [`best(?= ${RANKED_NOUN})`, 'best', 'rankOverall'],
  [`worst(?= ${RANKED_NOUN})`, 'worst', 'rankOverall'],
  ['(worst|costliest) (moment|part|bit|spell|patch)|low(est)? point', 'legs', 'loss', 'most'],
  ['(?<=(tacks?|gybes?|_) )(before|after) the (start|gun)'],
  ['(move|moving|climb|get) up the fleet', 'advise'],
  [
    `(time|seconds|metres) go|where is the time|le(ave|ft) (\\w+ ){1,2}(out there|on the (course|water))|f[ae]ll apart|(go|went) backwards|won (or|and) lost|(get|got|slip\\w*) away( from (me|us))?$|off the pace|how much (faster|quicker|better|sooner|earlier) (could|would) ${WE}( have)?( finish\\w*)?|how much (can|could|would) ${WE} (have )?gain(ed)?`,
    'loss',
  ],
  [
    '(handling|speed) or (\\w+ )?(tactics|strategy)|(tactics|strategy) or (\\w+ ){0,2}(handling|speed)',
    'loss',
  ],
  [
    `(hit\\w*|on|make|making|to|off) ${OUR} numbers|right speed|aim(ing)? (for|at)|(speed|angle|fast) should ${WE}|ideal|fast enough(?! to)`,
    'polar',
  ],
  [
    `(where|what) (is|are) ${OUR} (\\w+ )?gains?|what (now|next)$|(quick|easy|easi)(est)? wins?|should ${WE} try`,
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
    `(c[oa]me|coming|finish(ed|ing)?|ended up|dropped to|fell to) (dead )?${PLACE}|(?<=${WE} )(was|were) ${PLACE} (at|round|to) the (\\w+ )?(mark|_)`,
    'loss',
  ],
  [`gaps? between (?=${OUR} |_)`, 'compare'],
  [
    `tack(ed|ing)? (in|at) the (right|wrong|best) (places?|times?|spots?|moments?)|(where|when) should ${WE} (have )?tack(ed)?$|\\w+ side of (a|the|any) shifts?`,
    'shifts',
  ],
  ['(right|wrong|first|this|hard|good) time|(been|am|im|are|were) (working on|practising)'],
  [
    '(holes?|(light|soft|dead) (patch(es)?|spots?))( (on|in) the (course|wind))?|groove|boat moving',
    'speed',
    'explain',
  ],
  [
    `(?<=speed )(or|vs|compared (to|with))(?= (${OUR} )?(boat )?(handling|manoeuvres|tack|gyb|rounding|start))`,
    'loss',
    'compare',
  ],
  [
    '(seconds|metres|figures?|numbers?) come from|(me|us) or the (wind|boat|conditions)|(un)?lucky?',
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
  ['an improvement', 'compare'],
  ['at the (start|end) (than|or|vs)( at)? the (start|end)', 'trend'],
  ['achilles heel', 'loss'],
  ['(?<=(which|what) .*)needs? (\\w+ ){0,2}(work|attention)', 'loss', 'advise', 'compare'],
  [
    `(my|our) current|rhumb line|at least|at all|as well|by the way|fast enough to|a bit|right now|is (he|she|that) (right|true|fair)|are they right|all (the way|over the place)|it all|(?<=(after|of|in) )all(?! (my|our|the|day))|to be fair|(one|a|in a) line(?= summary|$)|(relative to|for|given|considering) the conditions|in the long run|plain english|point out|(which|what) (one )?is it|of course|on the whole|long story short|(he|she) (says?|said|thinks|reckons)`,
  ],
  [
    '(run|talk|walk|take) (me |us )?through|bottom line|(quick|short|brief) (summary|overview|recap|version)',
    'overview',
  ],
  [
    '(for|before|in) (the |my |our )?next \\w+|next (time|race|week|weekend|session|regatta)',
    'advise',
  ],
  [`where (should|do) ${WE} (start|begin)$|start (practising|working on)`, 'advise'],
  [
    `what (is|are)( an?)?(?= (vmg|twa|twd|tws|sog|polars?|percent polar|laylines?|line bias|speed kept|recovery time|overstanding)$)`,
    'define',
  ],
  [
    'what (do|does)(?=.* mean)|meaning of|meant by|stand for|define|how (is|are|do you)(?=.* (calculated?|measured?|work(ed)? out|graded?)\\b)|calculated?',
    'define',
  ],
];

const UNSUPPORTED: Entry[] = [
  [
    '^(hi|hello|hey|thanks|thank you|cheers|help)( coach)?$|what can (i ask|you do)|(who|how) are you',
    'smallTalk',
  ],
  [
    'rules?|protest\\w*|penalty|penalties|right of way|give way|mark room|foul(ed)?(?! (tide|current))|redress',
    'rules',
  ],
  [
    'forecasts?|will (the|it|there)\\b.*|(wind|weather|tide).* (tomorrow|tonight|next \\w+)|tomorrows|is the weather (like )?(in|at)',
    'forecast',
  ],
  [
    `yesterdays?|season|(am i|are we) (getting (better|faster)|improving)|personal best|pb|(among|of|with) (all )?(my|our) (sails|sessions)|(typical|normal|usual|average) (race|day|sail|session)(?! (speed|time))|(sail|race|day) (so far|yet)|than (usual|normal|before)|(with|to) (my |our )?(usual|normal)|ever$|(last|previous|other|earlier) (time|weeks?|weekends?|months?|years?|sails?|sessions?|days?|regattas?|\\w+day)`,
    'otherDays',
  ],
  [
    `what time (did|was|is)|time of day|when (did|was) (the|_) (\\w+ )?(gun|start|finish|end)|coordinates|latitude|where (was i|were we|did ${WE}) sail(ing)?$`,
    'timeOfDay',
  ],
  [
    '(recommend|suggest) (me )?an? (?!(\\w+ )?(drill|exercise|way|plan|practise|session|focus|fix|goal|thing))\\w+|poem|joke|song|buy|price|sell|wear|antifoul\\w*|insurance|subscription|password|battery|handicap|rating|corrected time',
    'unrelated',
  ],
  ['(dirty|bad|clear|clean) (air|wind|lanes?)|wind shadow|(get|got) rolled', 'traffic'],
  ['(?<!(over|was) )(steering|helming)', 'steering'],
  ['through the water|stw|headings?|cog|compass|bearings?|apparent|aw[as]', 'instruments'],
  [
    'heart rate|calories|fitness|(crew|body) (weight|position\\w*)|who (was|were) (on|helming|steering|crewing)',
    'crew',
  ],
  [
    'trim\\w*|rig|rigging|rake|tun(e|ing)|shrouds?|backstay|forestay|vang|kicker|cunningham|outhaul|travell?er|twist|battens?|jib|genoa|mainsail|mainsheet|cent(re|er)board|reef\\w*|(which|what|right|wrong) (sails?|spinnaker|kite)|sail (shape|choice|selection)|leeway|new (sails?|main|mast)|set ?up|sail changes?|peel\\w*|settings|sheet(s|ed|ing)?|tell ?tales?|(my|our|the) sails',
    'setup',
  ],
];

const SUBJECT_ENTRIES: Entry[] = [
  ['points? of sail\\w*', 'upwind', 'reach', 'downwind'],
  [
    `(?<=${WE} )beat(?! (${OUR} )?(polar|target))|beat (me|us|him|her|them)|beaten|${WE} (win|won|have won)|who (won|was|is|had|sailed|gained|lost|\\w+ed)`,
    'fleet',
  ],
  [
    `where did ${WE} (finish|come|place|end up|rank)|how did ${WE} (place|rank)|(what|which|my|our|finishing|final) (position|place|rank\\w*)(?! (on|along) the (start )?line)|places|positions|(near|at|in) the front|podium|gaps?|overt(ake|ook|aken)|(how far|was i|were we) (behind|ahead|leading)(?! the (start )?line)`,
    'fleet',
    'rank',
  ],
  [
    'fleets?|rivals?|opponents?|competitors?|competition|opposition|(other|another|lead|leading|top|winning) (boats?|guys?|sailors?|teams?|crews?)|others|(every|any)(one|body)( else)?|the rest(?! of)|winners?|leaders?|results?|training partner|(he|she)(?=.* (i|me|we|us|gain\\w*)\\b)|him|boat [ab]',
    'fleet',
  ],
  [
    'laylines?|over(stand|stood|laid|lay|shoot|shot)\\w*|(lay|fetch) the|c[oa]me in(to .*)? on (port|starboard)|(?<!start )approach(es|ed)?(?! (to |at )?the (start|line|gun|leeward|bottom|gate))|tack(ed|ing)? (too (early|late|soon)|earlier|later|sooner)$|tack(ed|ing)? too (early|late|soon)(?=.* (mark|_))|tack(ed|ing)? for the mark',
    'laylines',
  ],
  [
    `side of (the )?(course|beat|run|track|_)|(left|right|favoured|correct|wrong)( hand)? side|(right|wrong) way|side (paid|pay|was favoured)|(go|gone|went|going) (left|right)(?<!(what|things) (went|go) right)|(left|right) (pay|paid)|the (left|right)(?=$| (have|was|been|better|worse|faster|favoured|work))|(?<!(shift|go|swing|wind) )left or (the )?right|corners?|leverage|(up|down|in|played?) the middle(?! of the (race|line|start|fleet|_))|way (paid|pay)|(to|on) the (left|right)(?! (tack|gybe|end))`,
    'courseSide',
  ],
  [
    '(lifted|headed|wrong|right|favoured) tack|tack was favoured|(wind )?shift\\w*|lift(s|ed)?|headers?|headed|knock(s|ed)?|(in|out of) phase|oscillat\\w+|veer\\w*|backed|left(y|ies)|right(y|ies)|persistent|backing|(wind|breeze) (back|swing|swung|move|clock)\\w*( round)?|tactic\\w*|strateg\\w+|decisions?( making)?|read(ing)? the (wind|breeze)',
    'shifts',
  ],
  ['(double|quick pairs? of)(?= (tack|gybe))', 'count'],
  ['tack(ing)? angles?|tack(ing)? through', 'tacks', 'angle'],
  [
    `(?<=${SIDE} )(tack|gybe|board)|(on|by) (one|each|either|which|both|the other) (tacks?|gybes?)(?! (did i|did we) lose)|(one|each|either|which|both|other|better|weaker|faster|slower|weak|strong|slow|fast|good|bad) sides?|(which|one) tack(?= (\\w+ ${WE} )?point)|(which|one) tack (was i|were we|am i|are we|(was |is )?(faster|slower|quicker|better))|which (way|direction)(?= \\w+ ${WE} (tack|gybe))|one way|tack to tack|between (the )?(two )?tacks$|symmetr\\w+`,
    'sides',
  ],
  [
    '(extra|more|less|unnecessary|additional) (distance|metres)|route|efficient (was )?(my|our|the) (course|track|path)|(straight|efficient) (line|course)|wander\\w*|sail too far|f[ua]rther than (i |we )?(needed|had|necessary|should)|(shortest|shorter|longer|long|direct) (course|way|path|distance)',
    'route',
    'distance',
  ],
  [
    'capsiz\\w+|in irons|head to wind|(get|got) stuck(?! (in|under|behind))|f[ae]ll in|turtle\\w*|broach\\w*|wipe(d)? ?out|becalmed|halt|swim\\w*|flip(ped)?|ran aground|(a|any|dead|the) stops?|standstill|parked( up)?|stopped|(?<=did (i|we) .*)(stop|park)( up)?',
    'stops',
  ],
  ['port', 'port'],
  ['starboard', 'starboard'],
  [
    `(windward|top|weather|upwind) ${MARK}|bear ?aways?|((kite|spinnaker) )?hoists?|(kite|spinnaker) sets?`,
    'marks',
    'upwind',
  ],
  [
    `(leeward|bottom|downwind) ${MARK}|gates?|douses?|(the|my|our|kite|spinnaker) drops?(?! in)`,
    'marks',
    'downwind',
  ],
  [`(wing|gybe|reach|reaching) ${MARK}`, 'marks', 'reach'],
  ['marks? out of \\w+|out of (ten|10)', 'verdict'],
  [`${MARK}|round(ed)?(?! the course)`, 'marks'],
  ['tack(s|ed|ing)?|(go|going|went|come|coming|came) about', 'tacks'],
  ['gyb(e|es|ed|ing)', 'gybes'],
  ['(turn|turning|exit) angles?|turn(ed|ing)? (through|too (far|much|wide))', 'angle'],
  ['over ?(steer|turn|rotat)\\w*(?!.* _)', 'tacks', 'angle'],
  ['over ?(steer|turn|rotat)\\w*', 'angle'],
  ['(?<=(which|_|est) )(manoeuvre|turn)', 'tacks', 'gybes', 'rankTogether'],
  ['(?<=_ .*)(each|per) (manoeuvre|turn)'],
  [
    'manoeuvres?|crew ?work|(?<=how (did|was) (the|my|our) )crew|foredeck|turns|(each|per|a) turn|handling',
    'tacks',
    'gybes',
  ],
  ['(from )?start to finish', 'races'],
  ['elapsed', 'races', 'duration'],
  ['finish\\w*( line)?|(?<=(at|was) the )end of the race', 'finish', 'races'],
  [
    'pin( end)?|bias(ed)?|(favoured|right|wrong|correct|which|boat) end|committee|square(?=.* line)|(?<=line )square',
    'start',
    'bias',
  ],
  [
    'ocs|over early|(back|behind)(?= (was i |were we )?at the (gun|start))|(behind|from|over|to|on|along|cross\\w*) the (start\\w* )?line|(?<=(was i|were we) (too )?)(late|early|on time|over)(?=$| (at|to|for|on) (the|my|our) (start|gun|_)| or| in _)|(how|seconds) (late|early)',
    'start',
    'lineDistance',
  ],
  [
    `(pre ?)?start(s|ed|ing)?|gun|line|getaway|trigger|countdown|sequence|(front|second) row|at go|first (\\w+ )?(seconds|minutes?)`,
    'start',
  ],
  [
    'heel\\w*( angles?)?|angle of heel|flat(ter)?(?! water)|hik(e|ed|ing)|(over|under|de)power\\w*|lean\\w*|tip(ped|ping)? over|tilt\\w*|(?<=(boat|her|it) )(level|balanced?)|upright',
    'heel',
  ],
  ['currents?|tides?|tidal|drift|stream', 'current'],
  ['waves?( height)?|wavy|swell|chop|choppy|seas?( state)?|lumpy|rough|flat water', 'waves'],
  ['(close|closer) to the wind', 'angle', 'upwind'],
  ['(true )?wind angles?|(?<=(angle|degrees|close|high|point).*)(to|off|from) the wind', 'angle'],
  [
    '(?<!degrees |far )off the (wind|breeze)|(with|before) the (wind|breeze)|(with|under) (the )?(kite|spinnaker)',
    'downwind',
  ],
  ['(into|against|up) the (wind|breeze)|to (windward|weather)|close hauled', 'upwind'],
  ['windiest|strongest (wind|breeze|gust)|(wind|breeze) (the )?strongest', 'wind', 'most'],
  ['(in|through) the (lulls?|light (patches|spots|stuff))', 'speed', 'explain'],
  [
    '(wind|breeze) (build|built|drop(ped)?|died?|increased?|eased?|pick(ed)? up|fill(ed)? in)',
    'wind',
    'speed',
    'trend',
  ],
  ['gust\\w*|puff\\w*|lulls?', 'wind', 'spread'],
  ['lightest', 'wind', 'least'],
  [
    'wind (speed|strength)s?|wind(y|ier)|breezy|blow\\w*|tws|force|beaufort|how (much|strong was the) (wind|breeze)|(more|less|enough) (wind|breeze|pressure)|(wind|breeze) (\\w+ )?(light|strong|heavy)\\w*|(light|strong|heavy)(er)? (winds?|airs?|breeze)',
    'wind',
    'speed',
  ],
  ['wind direction|winds?|breeze|pressure|twd', 'wind'],
  ['conditions|weather', 'wind', 'waves'],
  ['beats?|upwinds', 'legs', 'upwind'],
  ['runs?|downwinds', 'legs', 'downwind'],
  ['reaches|(?<=(the|a|my|our|which|each|best|worst|est) )reach', 'legs', 'reach'],
  ['upwind|windward|beating', 'upwind'],
  ['downwind|leeward|running|spinnaker|kite|gennaker', 'downwind'],
  ['reaching|reach(?= (speed|leg))', 'reach'],
  ['leg by leg|splits', 'legs', 'list'],
  [
    'legs?|laps?|(part|section|bit) of the (race|course)|(the|what) course(?= did|$)(?<!round the course)',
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

const METRIC_ENTRIES: Entry[] = [
  [
    'recover\\w*|accelerat\\w+|(back )?up to (full )?speed|back to (full )?speed|(re)?(build|gain)(ing)? (up )?speed|speed (back|build)|get going',
    'recovery',
  ],
  [
    'grad(e|es|ed|ing)|(any|many) [bcde]s|scores?|scored|how many(?=.* (good|bad|poor|slow|clean|decent)\\b)',
    'grade',
  ],
  [
    'entry( speeds?)?|enter\\w*|(go|going|come|coming|went|came|speed) into|(going|coming) in$|in and out',
    'entrySpeed',
  ],
  [
    'exit\\w*( speeds?)?|(come|coming|came|speed) out|(min|minimum|lowest|bottom) speed|how slow (do|did) (i|we) (get|go)',
    'exitSpeed',
  ],
  [
    `speed (\\w+ ${WE} )?(los|drop)\\w*|(los[et]|losing) (\\w+ ){0,2}speed|slow(ing)? down (too much )?(in|during|through|when)(?! the _$)`,
    'speedKept',
    'loss',
  ],
  [
    `speed (\\w+ ${WE} )?(keep|kept|carry|reten|retain|hold|maintain)\\w*|(keep|kept|carry|retain|maintain)\\w* (\\w+ ){0,2}speed`,
    'speedKept',
  ],
  ['(costliest|most (costly|expensive))', 'loss', 'most'],
  [
    'los[et]|loose|losing|loss(es)?|costs?|costing|costly|costlier|expensive|wasted?|(give|given|giving|gave|throw|thrown|threw) (\\w+ )?(away|up)|hurt\\w*|(slow(ed|ing|s)?|let|letting) (me|us) down|(held|hold|holding) (me|us) back|mistakes?|errors?|wrong|weak\\w*|problems?|issues?|faults?|(mess|screw|stuff)(ed)? (it )?up|blow it|bl[e]+d|leak\\w*|on the table|badly|poorly|struggl\\w+|killed|saved?|worr\\w+|(key|decisive|critical) (moments?|points?)|turning point|than (my|our) best|concern\\w*|embarrass\\w+|damage|eat(s|ing)?|ate|steal\\w*|disappear\\w*|sink|drain|killers?|downfall|shortcomings?|limit(ing|er)|bottleneck|negatives?|lowlights?|suffer\\w*|at the back|(the )?most (time|seconds)$|mattered|stupid|silly|blunders?|flaws?|culprit|habits?|(didnt|not) (go|work)( so)?( well)?',
    'loss',
  ],
  [
    `(?<=(can|could|would|will) (${WE} )?(have )?)(gain\\w*|find|make up)|(?<=to )gain|opportunit\\w+`,
    'advise',
  ],
  ['gain\\w*|ma[kd]e up', 'gain'],
  ['polars?|targets?|potential|optim\\w+|theoretical', 'polar'],
  ['vm[gc]|(velocity )?made good', 'vmg'],
  ['point\\w* (the )?highest', 'angle', 'upwind', 'least'],
  ['deepest', 'angle', 'downwind', 'most'],
  ['point(ing|ed)|(?<=(i|we|to) )point|pinch\\w*|foot(ing|ed)?|height', 'angle', 'upwind'],
  ['deep\\w*|soak\\w*|square|hot(ter)?', 'angle', 'downwind'],
  [
    'angles?|twa|(how many )?degrees|(too|sail\\w*|how) (high|low)(er)?|(high|low) enough|too (free|sharp)|wide\\w*',
    'angle',
  ],
  [
    `(top|max|maximum|peak|highest|best|fastest) (boat )?(speeds?|sog)|(fastest|quickest) (that )?(${WE}|the boat|it|she) \\w+|at ${OUR} (fastest|quickest)|top(ped)? out|max(ed)? out|vmax|double (figures|digits)|plan(e|ing)|surf\\w*|foil\\w*`,
    'topSpeed',
  ],
  [
    'how many (nautical )?(miles|kilometres|km|nm|metres)|distances?|length|how far|miles|mileage|ground',
    'distance',
  ],
  ['f[ua]rthest', 'distance', 'most'],
  ['f[ua]rther', 'distance', 'compare', 'nameWorse'],
  [
    'how many (hours|minutes|seconds)|how (long|much time)|durations?|(proportion|share|percentage|percent|much) of the (?=_)|(?<!many |each |every )times?',
    'duration',
  ],
  ['(sail|spend) (more|longer|most)(?= on _)', 'duration'],
  ['longest', 'duration', 'most'],
  ['shortest', 'duration', 'least'],
  ['longer', 'duration', 'compare', 'nameWorse'],
  ['shorter', 'duration', 'compare'],
  [
    `(go|get|be|sail|make (me|us)) (any )?(faster|quicker)(?<=(can|could|do|to|would|will) .*)`,
    'advise',
  ],
  ['fastest|quickest', 'speed', 'best'],
  ['slowest|slow(ed)? down (the )?most', 'speed', 'worst'],
  [
    '(get|got|getting) (faster|slower|quicker)|slow(ed)? down|(?<=did (i|we) )speed up',
    'speed',
    'trend',
  ],
  ['faster|quicker', 'speed', 'compare'],
  ['slower', 'speed', 'compare', 'nameWorse'],
  [
    'slow|slowly|sluggish|sticky|slowdowns?|slowed|bog(ged)? down|lack(ing|ed)? (of )?(pace|speed)|crawl\\w*|stall\\w*',
    'speed',
    'explain',
  ],
  [
    'how many knots|speeds?|fast|quick|quickly|pace|knots|kts|kn|mph|moving average|(what was|what is) (my|our) average$|velocity|rapid|kph|kmh|sog',
    'speed',
  ],
  [
    'how (many|often)|number of|count|too (many|often|few)|unnecessary|(done with )?fewer|frequent(ly)?|(?<=_ )(less|more)( often)?(?=$| than)|(?<=_ )too much$',
    'count',
  ],
];

const OPERATION_ENTRIES: Entry[] = [
  [
    `what (\\w+ ){0,3}(well|right)|(anything|something) (\\w+ ){0,2}(well|right|good)|what (worked|was good)|strengths?|strong(est)? (points?|areas?|suit)|(good|best) at|positives?|highlights?|proud|(parts?|bits?|things?) (was|were|went) (good|well)|something (nice|positive|encouraging)|(happy|pleased) (with|about)|good (news|bits?|things?|points?)|keep doing|best (thing|part|bit)|(do|did) best|what did ${WE} do better|where (did ${WE} (do|sail) well|(was i|were we) (good|strong\\w*))|nail(ed)?$`,
    'strengths',
  ],
  [
    `(?<=(did|have|has) .*)(improved?|(get|got|gotten) (any )?(better|worse))|trends?|over time|as (the )?(\\w+ )?(went|wore) on|(first|second) half|fade[d]?|tired?|fatigue\\w*|degrad\\w+|deteriorat\\w+|progress\\w*|(towards|by|at|near) the (end|beginning)|early on|earlier|later|chang(e|ed|ing)|build|built|drop(ped)?|die[d]?|increase[d]?|pick(ed)? up`,
    'trend',
  ],
  [
    `improv\\w+|practis\\w+|work(ing)? on|needs? (\\w+ ){0,2}(work|attention)|(biggest|most) difference|help(ed)? (me |us )?(the )?most|low hanging|(?<!did ${WE} )(get|do|done|be) (\\w+ )?(better|differently)(?! than)|(?<=how (can|could|do|should|to) .*)(better|less)|focus\\w*|concentrate|fix|drills?|exercises?|train|(next|in|for) training|training plan|need to do|advice|advise|tips?|suggest\\w*|recommend\\w*|priorit\\w+|take ?aways?|lessons?|learn|homework|teach|efforts?|use of (it|(my|our) time)|training|(i|we) (can|could) do|sharpen|polish|tidy up|brush up|pointers?|action (plan|points?|items?)|next steps?|sort out|cure|take from|(when|where) should ${WE}(?= _)|remember|what would make|goals?|tell ${OUR} (crew|helm|team)|one (thing|change)|(should|could|would) (${WE}|you) (do|change|have done)|reduce|avoid`,
    'advise',
  ],
  [
    '(in)?consisten\\w+|steady|stable|vary|varied|variation|spread|range|variab\\w+|variance|(standard )?deviation|repeatab\\w+|erratic|up and down',
    'spread',
  ],
  ['best|cleanest|smoothest|strongest|nicest|happiest|tidiest|top', 'best'],
  [
    'worst|poorest|sloppiest|messiest|(any|which|what|there) (\\w+ ){0,2}bad|botch\\w*|disaster\\w*|shockers?|ugliest|(?<=should (i|we) )(review|look at|replay|watch|study)',
    'worst',
  ],
  ['most|biggest|largest|greatest|highest|max|maximum|main', 'most'],
  ['worse', 'compare', 'nameWorse'],
  ['least|smallest|lowest|fewest|minimum', 'least'],
  [
    'compar\\w+|which|vs|against|differen\\w+|better|stronger|than|stack up|relative|delta|(?<=_ )or(?= (\\w+ ){0,2}_)',
    'compare',
  ],
  ['each|every|list|all|break ?down|break (\\w+ )?down|per|by(?= _)|individual\\w*', 'list'],
  [
    'why|how come|reasons?|caused?|explain|happen\\w*|tell me more|more details?|elaborate',
    'explain',
  ],
  [
    `well|any good|good|bad|ok|okay|alright|decent|rubbish|terrible|shit|suck|rate|verdict|how did ${WE} (do|sail|go|perform|get on)|how (am i|are we) doing|how (was i|were we)$|perform\\w*`,
    'verdict',
  ],
  [
    'summar\\w+|sum (\\w+ )?up|overview|overall|debrief|recap|review|report|rundown|feedback|analy[sz]\\w+|assess\\w*|stats|statistics|numbers|thoughts|think|findings?|insights?|st(an|oo)ds? out|tl ?dr|what (can|did|do) you (tell|notice|see|make of|reckon)|(should|need to) know|patterns?|how (did|was) (it|that|today)|session|sail|sailing|racing|regatta|nutshell|basics|essentials|brief|opinion|impressions?|comments?|observations?|critique|evaluat\\w+|conclusions?|your (take|view)|headlines?|story|gist|big picture|today|day',
    'overview',
  ],
];

/** In order of precedence: an entry consumes its words, so "port tack" is not also about tacks. */
export const VOCABULARY = [
  ...IDIOMS,
  ...UNSUPPORTED,
  ...SUBJECT_ENTRIES,
  ...METRIC_ENTRIES,
  ...OPERATION_ENTRIES,
];
