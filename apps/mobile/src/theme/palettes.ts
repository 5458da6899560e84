export type ThemeName = 'day' | 'night' | 'redNight';

export interface Colors {
  background: string;
  surface: string;
  selectedSurface: string;
  text: string;
  secondaryText: string;
  primary: string;
  onPrimary: string;
  /** In the day theme, `success` and `warning` have enough contrast for icons and metrics only. */
  success: string;
  warning: string;
  error: string;
  onError: string;
  border: string;
  port: string;
  starboard: string;
  /** The plain background of a track. */
  water: string;
  backdrop: string;
}

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
  chartSeries: readonly [string, string];
  /** For highlighted boats, with the sailor's own first. `onPrimary` text is legible on each. */
  boatColors: readonly [string, string, string, string, string];
  /** Slow to fast. Lightness is monotonic, so the order does not depend on colour vision. */
  performanceRamp: readonly [string, string, ...string[]];
}

export const THEMES: Record<ThemeName, Theme> = {
  day: {
    name: 'day',
    isDark: false,
    colors: {
      background: '#F8FAFC',
      surface: '#FFFFFF',
      selectedSurface: '#F1F5F9',
      text: '#0F172A',
      secondaryText: '#475569',
      primary: '#0369A1',
      onPrimary: '#FFFFFF',
      success: '#059669',
      warning: '#D97706',
      error: '#DC2626',
      onError: '#FFFFFF',
      border: '#CBD5E1',
      port: '#DC2626',
      starboard: '#047857',
      water: '#EAF2F8',
      backdrop: '#0F172A80',
    },
    chartSeries: ['#0284C7', '#64748B'],
    boatColors: ['#0369A1', '#B45309', '#7E22CE', '#0F766E', '#BE185D'],
    performanceRamp: ['#2A0593', '#7E03A8', '#C5407E', '#EA6A47', '#F59E0B'],
  },
  night: {
    name: 'night',
    isDark: true,
    colors: {
      background: '#0F172A',
      surface: '#1E293B',
      selectedSurface: '#334155',
      text: '#F1F5F9',
      secondaryText: '#94A3B8',
      primary: '#CBD5E1',
      onPrimary: '#0F172A',
      success: '#94A3B8',
      warning: '#FBBF24',
      error: '#F87171',
      onError: '#0F172A',
      border: '#334155',
      port: '#F87171',
      starboard: '#34D399',
      water: '#111C31',
      backdrop: '#000000A6',
    },
    chartSeries: ['#CBD5E1', '#94A3B8'],
    boatColors: ['#F1F5F9', '#FBBF24', '#A78BFA', '#2DD4BF', '#F472B6'],
    performanceRamp: ['#6366F1', '#B060E0', '#F472A0', '#FBA55C', '#FDE047'],
  },
  redNight: {
    name: 'redNight',
    isDark: true,
    colors: {
      background: '#000000',
      surface: '#1F1917',
      selectedSurface: '#450A0A',
      text: '#FCA5A5',
      secondaryText: '#EF4444',
      primary: '#EF4444',
      onPrimary: '#000000',
      success: '#DC2626',
      warning: '#DC2626',
      // Error text is small, and #DC2626 reaches only 3.6:1 on the surface.
      error: '#EF4444',
      onError: '#000000',
      border: '#7F1D1D',
      port: '#EF4444',
      starboard: '#FCA5A5',
      water: '#0C0505',
      backdrop: '#000000BF',
    },
    chartSeries: ['#FCA5A5', '#DC2626'],
    boatColors: ['#FECACA', '#EF4444', '#F98080', '#E63232', '#F56060'],
    performanceRamp: ['#991B1B', '#C81E1E', '#EF4444', '#F98080', '#FECACA'],
  },
};
