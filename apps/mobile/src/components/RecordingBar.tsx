export function RecordingBar(): null {
  return null;
}
