import { OUR, WE, type VocabularyEntry } from './entry';

export const OPERATION_ENTRIES: VocabularyEntry[] = [
  [
    `what (\\w+ ){0,3}(well|right)|(anything|something) (\\w+ ){0,2}(well|right|good)
    |what (worked|was good)|strengths?|strong(est)? (points?|areas?|suit)|(good|best) at
    |positives?|highlights?|proud|(parts?|bits?|things?) (was|were|went) (good|well)
    |something (nice|positive|encouraging)|(happy|pleased) (with|about)
    |good (news|bits?|things?|points?)|keep doing|best (thing|part|bit)|(do|did) best
    |what did ${WE} do better|where (did ${WE} (do|sail) well|(was i|were we) (good|strong\\w*))
    |nail(ed)?$`,
    'strengths',
  ],
  [
    `(?<=(did|have|has) .*)(improved?|(get|got|gotten) (any )?(better|worse))|trends?|over time
    |as (the )?(\\w+ )?(went|wore) on|(first|second) half|fade[d]?|tired?|fatigue\\w*|degrad\\w+
    |deteriorat\\w+|progress\\w*|(towards|by|at|near) the (end|beginning)|early on|earlier|later
    |chang(e|ed|ing)|build|built|drop(ped)?|die[d]?|increase[d]?|pick(ed)? up`,
    'trend',
  ],
  [
    `improv\\w+|practis\\w+|work(ing)? on|needs? (\\w+ ){0,2}(work|attention)
    |(biggest|most) difference|help(ed)? (me |us )?(the )?most|low hanging
    |(?<!did ${WE} )(get|do|done|be) (\\w+ )?(better|differently)(?! than)
    |(?<=how (can|could|do|should|to) .*)(better|less)|focus\\w*|concentrate|fix|drills?
    |exercises?|train|(next|in|for) training|training plan|need to do|advice|advise|tips?
    |suggest\\w*|recommend\\w*|priorit\\w+|take ?aways?|lessons?|learn|homework|teach|efforts?
    |use of (it|(my|our) time)|training|(i|we) (can|could) do|sharpen|polish|tidy up|brush up
    |pointers?|action (plan|points?|items?)|next steps?|sort out|cure|take from
    |(when|where) should ${WE}(?= _)|remember|what would make|goals?
    |tell ${OUR} (crew|helm|team)|one (thing|change)
    |(should|could|would) (${WE}|you) (do|change|have done)|reduce|avoid`,
    'advise',
  ],
  [
    `(in)?consisten\\w+|steady|stable|vary|varied|variation|spread|range|variab\\w+|variance
    |(standard )?deviation|repeatab\\w+|erratic|up and down`,
    'spread',
  ],
  ['best|cleanest|smoothest|strongest|nicest|happiest|tidiest|top', 'best'],
  [
    `worst|poorest|sloppiest|messiest|(any|which|what|there) (\\w+ ){0,2}bad|botch\\w*
    |disaster\\w*|shockers?|ugliest|(?<=should (i|we) )(review|look at|replay|watch|study)`,
    'worst',
  ],
  ['most|biggest|largest|greatest|highest|max|maximum|main', 'most'],
  ['worse', 'compare', 'nameWorse'],
  ['least|smallest|lowest|fewest|minimum', 'least'],
  [
    `compar\\w+|which|vs|against|differen\\w+|better|stronger|than|stack up|relative|delta
    |(?<=_ )or(?= (\\w+ ){0,2}_)`,
    'compare',
  ],
  ['each|every|list|all|break ?down|break (\\w+ )?down|per|by(?= _)|individual\\w*', 'list'],
  [
    'why|how come|reasons?|caused?|explain|happen\\w*|tell me more|more details?|elaborate',
    'explain',
  ],
  [
    `well|any good|good|bad|ok|okay|alright|decent|rubbish|terrible|shit|suck|rate|verdict
    |how did ${WE} (do|sail|go|perform|get on)|how (am i|are we) doing|how (was i|were we)$
    |perform\\w*`,
    'assess',
  ],
  [
    `summar\\w+|sum (\\w+ )?up|overview|overall|debrief|recap|review|report|rundown|feedback
    |analy[sz]\\w+|assess\\w*|stats|statistics|numbers|thoughts|think|findings?|insights?
    |st(an|oo)ds? out|tl ?dr|what (can|did|do) you (tell|notice|see|make of|reckon)
    |(should|need to) know|patterns?|how (did|was) (it|that|today)|session|sail|sailing|racing
    |regatta|nutshell|basics|essentials|brief|opinion|impressions?|comments?|observations?
    |critique|evaluat\\w+|conclusions?|your (take|view)|headlines?|story|gist|big picture|today
    |day`,
    'overview',
  ],
];
