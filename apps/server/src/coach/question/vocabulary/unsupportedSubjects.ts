import { WE, type VocabularyEntry } from './entry';

export const UNSUPPORTED_SUBJECT_ENTRIES: VocabularyEntry[] = [
  [
    `^(hi|hello|hey|thanks|thank you|cheers|help)( coach)?$|what can (i ask|you do)
    |(who|how) are you`,
    'smallTalk',
  ],
  [
    `rules?|protest\\w*|penalty|penalties|right of way|give way|mark room
    |foul(ed)?(?! (tide|current))|redress`,
    'rules',
  ],
  [
    `forecasts?|will (the|it|there)\\b.*|(wind|weather|tide).* (tomorrow|tonight|next \\w+)
    |tomorrows|is the weather (like )?(in|at)`,
    'forecast',
  ],
  [
    `yesterdays?|season|(am i|are we) (getting (any )?(better|faster)|improving)|personal best
    |pb|(among|of|with) (all )?(my|our) (sails|sessions)
    |(typical|normal|usual|average) (race|day|sail|session)(?! (speed|time))
    |(sail|race|day) (so far|yet)|than (usual|normal|before)|(with|to) (my |our )?(usual|normal)
    |ever$
    |(last|previous|other|earlier) (time|weeks?|weekends?|months?|years?|sails?|sessions?|days?|regattas?|\\w+day)`,
    'otherDays',
  ],
  [
    `what time (did|was|is)|time of day|when (did|was) (the|_) (\\w+ )?(gun|start|finish|end)
    |coordinates|latitude|where (was i|were we|did ${WE}) sail(ing)?$`,
    'timeOfDay',
  ],
  [
    `(?<=(long|time|minutes|breaks?|wait\\w*) (\\w+ ){0,4})(?<!differences? )between(?= (the )?(races|_ and _$))
    |(lunch|the|our) breaks?(?! down)`,
    'interval',
  ],
  [
    `(recommend|suggest) (me )?an? (?!(\\w+ )?(drill|exercise|way|plan|practise|session|focus|fix|goal|thing))\\w+
    |poem|joke|song|buy|price|sell|wear|antifoul\\w*|insurance|subscription|password|battery
    |handicap|rating|corrected time`,
    'unrelated',
  ],
  [
    '(dirty|bad|clear|clean) (air|wind|lanes?)|(a|my|our) lane|wind shadow|(get|got) rolled',
    'traffic',
  ],
  [
    `(\\d+|an?|one|two|three|four|five|ten|fifteen|twenty|thirty) (seconds?|min(ute)?s?|hours?) ((after|before) the (start|gun|finish)|into(?= the (race|session|sail|_))|to go|in$)
    |at minute \\d+`,
    'instant',
  ],
  [
    `(trust|believe) (these|this|the|your?)
    |(accurate|reliable)(?= (is|are) (this|these|your?)\\b)
    |(?<=(numbers|figures|data|gps|this) )(accurate|reliable)`,
    'accuracy',
  ],
  ['calibrat\\w+', 'calibration'],
  ['(how many )?boat ?lengths?|how many lengths', 'boatLength'],
  [
    `(turn|steer)(ed|ing)? (the boat )?too (fast|quick|slow|hard|sharp)(ly)?|rate of turn
    |turn(ing)? rate|(much|less|more|enough) (rudder|tiller|roll)`,
    'turnTechnique',
  ],
  ['(?<!(over|was) )(steering|helming)', 'steering'],
  ['through the water|stw|headings?|cog|compass|bearings?|apparent|aw[as]', 'instruments'],
  [
    `heart rate|calories|fitness|(crew|body) (weight|position\\w*)
    |who (was|were) (on|helming|steering|crewing)`,
    'crew',
  ],
  [
    `trim\\w*|rig|rigging|rake|tun(e|ing)|shrouds?|backstay|forestay|vang|kicker|cunningham
    |outhaul|travell?er|twist|battens?|jib|genoa|mainsail|mainsheet|cent(re|er)board|reef\\w*
    |(which|what|right|wrong) (sails?|spinnaker|kite)|sail (shape|choice|selection)|leeway
    |new (sails?|main|mast)|set ?up|sail changes?|peel\\w*|settings|sheet(s|ed|ing)?
    |tell ?tales?|(my|our|the) (sails|[ajs] \\d|no \\d)|code (zero|0)|staysail`,
    'setup',
  ],
];
