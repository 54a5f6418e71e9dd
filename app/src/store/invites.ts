export function watchInviteLinks(): () => void {
  return () => {};
}
