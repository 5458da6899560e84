import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 4, input: 6, button: 8, instrument: 8, card: 12 } as const;

/** `large` applies to Live Session and Start Timer, which are pressed with wet hands. */
export const touchTargets = { regular: 44, large: 64 } as const;

export const iconSizes = { inline: 20, standalone: 24, large: 48 } as const;

export const MONOSPACE_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The advance width of one character of `MONOSPACE_FONT`, as a fraction of the font size. */
export const MONOSPACE_CHARACTER_WIDTH = 0.61;

/** The upper limit on the phone's text size setting. */
export const MAX_FONT_SCALE = 2;

/** In points. A heading scaled beyond this breaks inside words on a narrow phone. */
export const MAX_FONT_SIZE = 34;

export const typography = {
  display: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '600' },
  section: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  strong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16 },
  strongCaption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  /** A number in a table or list. Large numbers use the `MetricValue` component. */
  number: { fontSize: 14, lineHeight: 20, fontWeight: '700', fontFamily: MONOSPACE_FONT },
} as const satisfies Record<string, TextStyle>;
