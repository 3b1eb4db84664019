export function UnsentWarning() {
  return null;
}
