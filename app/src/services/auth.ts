import type {
  accountRoutes,
  Backend,
  SocialProvider,
} from '@repfellow/contract';

export type AuthClient = Pick<Backend, keyof typeof accountRoutes>;

export interface SavedLogin {
  token: string;
  userId: string;
}

/** Where the login token rests between starts. */
export interface LoginVault {
  read(): Promise<SavedLogin | null>;
  write(login: SavedLogin): Promise<void>;
  clear(): Promise<void>;
}

/** The providers that this build can use. A flow gives null when it is cancelled. */
export type SocialSignIn = Partial<
  Record<
    SocialProvider,
    () => Promise<{ idToken: string; nonce: string } | null>
  >
>;
