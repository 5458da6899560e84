export * from './palettes';
export * from './scales';
export * from './ThemeContext';
