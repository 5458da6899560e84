export function AccountPrompts(): null {
  return null;
}
