export const instruments = {
  title: 'Instruments',
  summary: { none: 'Get wind and water speed over Wi-Fi', off: 'Switched off' },
  save: 'Save and test',
  connection: 'Connection',
  calibration: 'Corrections',
  values: 'Arriving now',
  fields: {
    isEnabled: {
      label: 'Use the boat’s instruments',
      hint: 'NMEA 0183 over TCP, on the boat’s Wi-Fi.',
    },
    host: {
      label: 'Address',
      hint: 'From the gateway’s or plotter’s network settings, such as 192.168.4.1.',
    },
    port: { label: 'Port', hint: 'Often 10110.' },
    windAngleOffsetDeg: {
      label: 'Wind angle offset (°)',
      hint: 'Positive if the wind angle reads too small on starboard tack.',
    },
    headingOffsetDeg: { label: 'Heading offset (°)', hint: 'Positive if the compass reads low.' },
    logFactor: { label: 'Log factor', hint: '1.05 if the log reads 5% low.' },
  },
  status: {
    off: { title: 'Not connected', message: 'Join the boat’s Wi-Fi, enter its address and save.' },
    connecting: {
      title: 'Connecting…',
      message: 'Allow access to the local network if the phone asks.',
    },
    unreachable: {
      title: 'No answer',
      message:
        'Check that the phone is on the boat’s Wi-Fi, that Luffline may use the local network, and the address and port. Luffline keeps trying.',
    },
    noData: {
      title: 'Connected, but no data',
      message: 'Switch the instruments on, and check that this port sends NMEA 0183.',
    },
    receiving: {
      title: 'Connected',
      message: 'These values are shown and recorded whenever you sail this boat.',
    },
  },
  otherBoat: {
    message: 'Luffline connects only to the boat that you are sailing.',
    action: 'Switch to {{name}}',
  },
  compassRejected:
    'The boat’s compass disagrees with the GPS course, so the course is used. Check the heading offset.',
  errors: {
    host: 'Enter an address such as 192.168.4.1, without a port.',
    port: 'Enter a port from 1 to 65535.',
    offset: 'Enter an angle from −180 to 180°.',
    logFactor: 'Enter a factor from 0.5 to 2.',
  },
};
