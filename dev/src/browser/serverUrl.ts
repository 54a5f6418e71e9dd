/** Unset in the exported build, which the dev server itself serves. */
export const SERVER_URL =
  process.env.EXPO_PUBLIC_DEV_SERVER || window.location.origin;
