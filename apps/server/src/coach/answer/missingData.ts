import type { UnsupportedSubject } from '../question/types';

export const SUBJECT_LIST_TEXT =
  'Ask about a race, leg, mark, tack or gybe, the start, your speed, the wind, where you lost time or what to practise.';

/** Each names the missing data, and how the sailor can get it. */
export const MISSING_DATA_TEXTS = {
  wind: 'This session has no wind direction, so I cannot see legs, tacks or gybes. Set it with Edit wind and ask again.',
  windSpeed: 'The wind speed was not recorded. You can add it with Edit wind.',
  legWind:
    'Without a wind instrument I can see the wind of a single leg only on a beat with several tacks.',
  gusts: 'I have only averages of the wind, not single gusts and lulls.',
  legTopSpeed: 'For a single leg I have the average speed, not the top speed.',
  polar:
    'I have no targets to judge against. That takes a polar for this boat, under Polars, and a wind speed that it covers.',
  targetAngle: 'To judge that angle I need a polar that reaches the angle for best VMG.',
  speedReference: 'It takes a polar or a rival’s track to say whether you were fast.',
  legTrend: 'You sailed only one leg of each kind, so I cannot compare early with late.',
  race: 'No race was found in this session. If you raced, mark it with Add a race in the summary.',
  line: 'To say when and where you crossed, and which end was favoured, I need the line. Use Place the line on the Race tab.',
  gun: 'To say what the start cost I need the exact time of the gun. Set it with Edit races.',
  marks: 'I have no mark roundings here. You can add them with Edit marks on the Race tab.',
  sparseFixes:
    'The GPS fixes are too far apart to measure the speed through a turn. That takes a fix every few seconds.',
  manoeuvres: 'I have only your averages here. The Manoeuvres tab lists each turn.',
  stops: 'I have no count of stops here. The speed chart on the Speed/VMG tab shows any.',
  heel: 'No heel was recorded. Mount the phone on the boat and level it before you sail.',
  heelCheck: 'I can judge heel only upwind, over several long tacks.',
  maxHeel: 'I have only your average heel, not the most that you reached.',
  heelBySide: 'I have your heel only for both tacks together.',
  current:
    'This session has no data on tide or current. Open the Conditions tab while online to see whether any is available.',
  waves:
    'This session has no wave data. Open the Conditions tab while online to see whether any is available.',
  route:
    'To say how much further you sailed than you had to, I need a rival’s track from the same race.',
  sideSplit: 'I can tell which side paid only on a beat where the boats split.',
  sideBoatCount: 'There are too few boats to tell a better side from a faster boat.',
  measurement: 'I have no figure for that. This is what your track does show.',
  shifts:
    'I cannot see the shifts here. That takes a wind instrument, or three or more tacks on a beat.',
  rivalDetails:
    'For the other boats I have only times and average speeds. Each boat’s own summary shows the rest.',
  boatNames:
    'I cannot say which boat, only how you compare with the fleet or with a boat that you name. The Fleet screen shows every boat.',
  boatByPlace:
    'To compare you with that boat I need its name in the question. The fleet’s Results tab shows the order.',
  windRange:
    'To compare light with strong wind I need legs of one kind, sailed in different measured winds. Progress compares your sails by wind band.',
  courseSide:
    'I judge which side you took, and which side paid, against the other boats. Import a rival’s track from the same race. The map shows your own route.',
  shiftGainWithoutTack: 'I measure what the shifts gained or cost you only on a beat with a tack.',
  shiftGain: 'It takes a wind instrument to say what the shifts gained or cost you.',
  fleet:
    'I have no other boat to compare you with. Import a rival’s track from the same race, and I can give places, gaps and which side paid.',
};

export const UNSUPPORTED_SUBJECT_TEXTS: Record<UnsupportedSubject, string> = {
  rules: 'I cannot judge the racing rules from a track.',
  forecast: 'I have no forecast, only the conditions of this sail.',
  otherDays:
    'I see only this sail. Progress shows how you change over the season, and Compare sets two sails side by side.',
  timeOfDay: 'I am not sent positions or times of day. The map and the Race tab show them.',
  interval:
    'I cannot tell how much time passed in between. The Race tab shows the time of each gun.',
  instant:
    'I have figures for the gun and for each leg and turn, but not for other moments. The Replay tab shows any moment.',
  boatLength: 'I do not know your boat’s length, so I cannot count in boat lengths.',
  turnTechnique:
    'I cannot see how you steered or rolled through a turn, only the speed that you kept.',
  calibration:
    'I cannot check your instruments. Unequal angles on the two tacks can come from a wind instrument that is out of line.',
  accuracy:
    'I cannot check your recording. Speeds and distances come from the GPS. Angles and VMG are only as good as the wind direction, and time lost is an estimate.',
  smallTalk: `Glad to help. ${SUBJECT_LIST_TEXT}`,
  unrelated: 'I have no data on that, only on how you sailed.',
  traffic: 'I cannot see dirty air, only where you were slow.',
  steering: 'I cannot see your steering, only the speed and angle that came of it.',
  instruments:
    'I have no headings, apparent wind or speed through the water, only speed over the ground and the true wind.',
  crew: 'I have no data on the crew, only on how the boat moved.',
  setup:
    'I have no data on sail choice, trim or rig settings, so I cannot say. Keep them in the session’s notes to compare one day with another.',
};
