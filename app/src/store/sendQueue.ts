export function runSendQueue(): () => void {
  return () => {};
}
