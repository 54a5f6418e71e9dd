import Constants from 'expo-constants';
import { z } from 'zod';

/** What `app.config.ts` took from the environment at build time. */
export const settings = z
  .object({
    serverUrl: z
      .url('Build the app with SERVER_URL set to the server’s address.')
      .transform((url) => url.replace(/\/$/, '')),
    hasMapKey: z.object({ ios: z.boolean(), android: z.boolean() }),
    appleSignIn: z.boolean(),
    googleWebClientId: z.string().optional(),
    googleIosClientId: z.string().optional(),
  })
  .parse(Constants.expoConfig?.extra);
