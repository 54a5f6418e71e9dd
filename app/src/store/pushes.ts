export function keepPushesRegistered(): () => void {
  return () => {};
}
