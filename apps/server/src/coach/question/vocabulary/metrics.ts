import { OUR, WE, type VocabularyEntry } from './entry';

export const METRIC_ENTRIES: VocabularyEntry[] = [
  [
    `recover\\w*|accelerat\\w+|(back )?up to (full )?speed|back to (full )?speed
    |(re)?(build|gain)(ing)? (up )?speed|speed (back|build)|get going`,
    'recovery',
  ],
  [
    `grad(e|es|ed|ing)|(any|many) [bcde]s|scores?|scored
    |how many(?=.* (good|bad|poor|slow|clean|decent)\\b)`,
    'grade',
  ],
  [
    `entry( speeds?)?|enter\\w*|(go|going|come|coming|went|came|speed) into|(going|coming) in$
    |in and out`,
    'entrySpeed',
  ],
  [
    `exit\\w*( speeds?)?|(come|coming|came|speed) out|(min|minimum|lowest|bottom) speed
    |how slow (do|did) (i|we) (get|go)`,
    'exitSpeed',
  ],
  [
    `speed (\\w+ ${WE} )?(los|drop)\\w*|(los[et]|losing) (\\w+ ){0,2}speed
    |slow(ing)? down (too much )?(in|during|through|when)(?! the _$)`,
    'speedKept',
    'loss',
  ],
  [
    `speed (\\w+ ${WE} )?(keep|kept|carry|reten|retain|hold|maintain)\\w*
    |(keep|kept|carry|retain|maintain)\\w* ((\\w+ ){0,2}speed|\\d+ percent(?! of (polar|target)))`,
    'speedKept',
  ],
  ['(costliest|most (costly|expensive))', 'loss', 'most'],
  [
    `los[et]|loose|losing|loss(es)?|costs?|costing|costly|costlier|expensive|wasted?
    |(give|given|giving|gave|throw|thrown|threw) (\\w+ )?(away|up)|hurt\\w*
    |(slow(ed|ing|s)?|let|letting) (me|us) down|(held|hold|holding) (me|us) back|mistakes?
    |errors?|wrong|weak\\w*|problems?|issues?|faults?|(mess|screw|stuff)(ed)? (it )?up|blow it
    |bl[e]+d|leak\\w*|on the table|badly|poorly|struggl\\w+|killed|saved?|worr\\w+
    |(key|decisive|critical) (moments?|points?)|turning point|than (my|our) best|concern\\w*
    |embarrass\\w+|damage|eat(s|ing)?|ate|steal\\w*|disappear\\w*|sink|drain|killers?|downfall
    |shortcomings?|limit(ing|er)|bottleneck|negatives?|lowlights?|suffer\\w*|at the back
    |(the )?most (time|seconds)$|mattered|stupid|silly|blunders?|flaws?|culprit|habits?
    |(didnt|not) (go|work)( so)?( well)?`,
    'loss',
  ],
  [
    `(?<=(can|could|would|will) (${WE} )?(have )?)(gain\\w*|find|make up)|(?<=to )gain
    |opportunit\\w+`,
    'advise',
  ],
  ['gain\\w*|ma[kd]e up', 'gain'],
  ['polars?|targets?|potential|optim\\w+|theoretical', 'polar'],
  ['vm[gc]|(velocity )?made good', 'vmg'],
  ['point\\w* (the )?highest', 'angle', 'upwind', 'least'],
  ['deepest', 'angle', 'downwind', 'most'],
  ['point(ing|ed)|(?<=(i|we|to|_) )point|pinch\\w*|foot(ing|ed)?|height', 'angle', 'upwind'],
  ['deep\\w*|soak\\w*|square|hot(ter)?', 'angle', 'downwind'],
  [
    `angles?|twa|(how many )?degrees|(too|sail\\w*|how) (high|low)(er)?|(high|low) enough
    |too (free|sharp)|wide\\w*`,
    'angle',
  ],
  [
    `(top|max|maximum|peak|highest|best|fastest) (boat )?(speeds?|sog)
    |(fastest|quickest) (that )?(${WE}|the boat|it|she) \\w+|at ${OUR} (fastest|quickest)
    |top(ped)? out|max(ed)? out|vmax|double (figures|digits)|plan(e|ing)|surf\\w*|foil\\w*`,
    'topSpeed',
  ],
  [
    `how many (nautical )?(miles|kilometres|km|nm|metres)|distances?|length|how far|miles
    |mileage|ground`,
    'distance',
  ],
  ['f[ua]rthest', 'distance', 'most'],
  ['f[ua]rther', 'distance', 'compare', 'nameWorse'],
  [
    `how many (hours|minutes|seconds)|how (long|much time)|durations?
    |(proportion|share|percentage|percent|much) of the (?=_)|(?<!many |each |every )times?`,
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
    `slow|slowly|sluggish|sticky|slowdowns?|slowed|bog(ged)? down
    |lack(ing|ed)? (of )?(pace|speed)|crawl\\w*|stall\\w*`,
    'speed',
    'explain',
  ],
  [
    `how many knots|speeds?|fast|quick|quickly|pace|knots|kts|kn|mph|moving average
    |(what was|what is) (my|our) average$|velocity|rapid|kph|kmh|sog`,
    'speed',
  ],
  [
    `how (many|often)|number of|count|too (many|often|few)|unnecessary|(done with )?fewer
    |frequent(ly)?|(?<=_ )(less|more)( often)?(?=$| than)|(?<=_ )too much$`,
    'count',
  ],
];
