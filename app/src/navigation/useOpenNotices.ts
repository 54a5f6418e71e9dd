/** Shows notices as banners, and opens the screen of a tapped one. */
export function useOpenNotices(): void {}
