export function CountdownBar(): null {
  return null;
}
