export const coach = {
  suggestions: {
    title: 'Ask the coach',
    causes: {
      start: 'What did my start cost me?',
      speed: 'Where was I slow?',
      tacks: 'How can I improve my tacks?',
      gybes: 'How can I improve my gybes?',
      roundings: 'Which was my worst rounding?',
      overstanding: 'Where did I overstand?',
      shifts: 'How well did I play the shifts?',
      distance: 'Where did I sail extra distance?',
    },
    questions: {
      fleet: 'How did I do against the others?',
      leg: 'What happened on {{leg}}?',
      races: 'Which was my best race?',
      worstTack: 'Which was my worst tack?',
      strengths: 'What went well?',
      bestLeg: 'Which was my best leg?',
      practice: 'What should I practise next?',
      speed: 'How was my speed?',
      distance: 'How far did I sail?',
    },
  },
  chat: {
    title: 'Coach Chat',
    start: 'Ask your own question',
    resume: 'Open the chat',
    empty: {
      title: 'Ask about this sail',
      message:
        'The coach gets your question and this sail’s summary figures, never your track, notes, name or contact details. It answers up to {{count}} questions a day.',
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
    findingsNote: 'From this sail’s figures, without AI.',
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
