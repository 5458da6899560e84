export const coach = {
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
      roundings: 'How were my roundings?',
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
