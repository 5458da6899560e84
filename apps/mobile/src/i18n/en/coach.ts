export const coach = {
  loading: 'Looking through your sail…',
  findings: {
    heading: 'What cost you most',
    loss: '−{{loss}}',
    lossLabel: 'About {{loss}} lost',
    practice: 'Practise this',
    footnote: 'Losses are estimates, measured along the wind from your GPS track.',
    showMore: 'Show {{count}} more',
    showLeg: 'See leg {{number}}',
    showManoeuvre: { tack: 'See the tack at {{time}}', gybe: 'See the gybe at {{time}}' },
    showStart: 'See the start',
    noFault: {
      title: 'No clear fault',
      message: 'Nothing that the coach could check cost you a clear distance.',
    },
    noData: {
      title: 'Not enough racing to judge',
      message:
        'The coach needs the wind direction and a few beats. You can still ask about your figures.',
    },
  },
  checks: {
    passed: 'Checked, no fault found',
    skipped: 'Too little data to judge',
  },
  suggestions: {
    title: 'Ask the coach',
    questions: {
      overview: 'What should I practise next?',
      legs: 'Which was my best leg?',
      speed: 'How was my speed?',
      tacks: 'How can I improve my tacks?',
      gybes: 'How can I improve my gybes?',
      pointing: 'How was my pointing?',
      sideSpeed: 'Was I faster on port or starboard?',
      shifts: 'How well did I play the shifts?',
      laylines: 'How were my laylines?',
      start: 'How was my start?',
      heel: 'Did heel cost me speed?',
    },
  },
  chat: {
    title: 'Coach Chat',
    start: 'Ask your own question',
    resume: 'Open the chat',
    empty: {
      title: 'Ask about this sail',
      message:
        'The coach gets your question and this sail’s summary figures, never your track, name or contact details. You can ask {{count}} questions a day.',
    },
    field: 'Your question',
    raceField: 'Your question about race {{number}}',
    placeholder: 'Type here…',
    length: '{{length}}/{{maxLength}}',
    lengthLabel: '{{length}} of {{maxLength}} characters',
    send: 'Send',
    questionLabel: 'You asked: {{text}}',
    author: 'Coach',
    modelNote: 'Written by AI from this sail’s figures. It can be wrong.',
    remove: 'Remove',
    status: {
      sending: 'The coach is working on it…',
      offline: 'Waiting for a connection. Your question will be sent automatically.',
      retrying: 'Not answered yet, still trying',
      failed: 'Not answered',
    },
  },
  report: {
    title: 'Report this answer',
    reasons: {
      offensive: 'Offensive or inappropriate',
      unsafe: 'Unsafe advice',
      wrong: 'Wrong about my sail',
      other: 'Something else',
    },
    disclosure:
      'The Luffline team will see your question, this answer and which account sent them.',
    send: 'Send report',
    sending: 'Thank you. Your report is on its way.',
    queued: 'Thank you. Your report will be sent when you are back online.',
  },
  validation: {
    questionRequired: 'Type a question.',
    questionTooLong: 'Use 500 characters or fewer.',
  },
  errors: {
    dailyLimit:
      'You have reached the daily limit of {{count}} questions. You can ask again at {{time}} on {{date}}.',
  },
};
