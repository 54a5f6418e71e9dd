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

export interface ProviderProof {
  idToken: string;
  /** The token holds only its hash, so the token alone signs nobody in. */
  nonce: string;
}

/** The providers that this build can use. A flow gives null when it is cancelled. */
export type SocialSignIn = Partial<
  Record<SocialProvider, () => Promise<ProviderProof | null>>
>;
