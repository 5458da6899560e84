module.exports = {
  presets: ['babel-preset-expo'],
  // Drizzle's SQLite migrations are .sql files, which are bundled as strings.
  plugins: [['inline-import', { extensions: ['.sql'] }]],
};
