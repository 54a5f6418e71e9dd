import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type GuestRoutes = {
  Welcome: undefined;
  SignUp: undefined;
  SignIn: undefined;
  /** Carries over what was typed at sign-in. */
  LostPassword: { email: string };
};

export type GuestScreenProps<Name extends keyof GuestRoutes> =
  NativeStackScreenProps<GuestRoutes, Name>;
