/** Keeps a name of four-byte characters under the 255-byte limit of both phones. */
const MAX_STEM_LENGTH = 60;

/** Returns a file name for the user's `title` that holds no path, URL or reserved character. */
export function createFileName(title: string, extension: string): string {
  const words = title.split(/[\0-\x20"#%*./:<>?\\|]+/).filter(Boolean);
  const stem = Array.from(words.join('-')).slice(0, MAX_STEM_LENGTH).join('');
  return `${stem || 'Luffline'}.${extension}`;
}
