export function followMessages(): () => void {
  return () => {};
}
