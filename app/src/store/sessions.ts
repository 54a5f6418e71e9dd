export function useWaitingCount(): number {
  return 0;
}

export function followSessions(): () => void {
  return () => {};
}
