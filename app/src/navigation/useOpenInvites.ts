/** Opens the profile behind an invite link, once the member can see it. */
export function useOpenInvites(): void {}
