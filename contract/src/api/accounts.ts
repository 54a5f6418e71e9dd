import { z } from 'zod';

import { countCharacters, nothing, storableString } from '../fields';
import { LIMITS } from '../limits';
import { SOCIAL_PROVIDERS } from '../vocabulary';
import { Me } from './profiles';
import type { RouteTable } from './route';

export const PROVIDER_NAMES = { apple: 'Apple', google: 'Google' } as const;

const BAD_EMAIL = 'Enter an email address, like kim@example.com.';
// Zod's own pattern refuses an & or =, and a top-level domain such as xn--p1ai.
const ADDRESS =
  /^[\w&'+=-]+(\.[\w&'+=-]+)*@([a-z\d][a-z\d-]*\.)+([a-z]{2,}|xn--[a-z\d-]+)$/;
const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email({ pattern: ADDRESS, error: BAD_EMAIL }));

const password = storableString()
  .refine(
    (value) => countCharacters(value) >= LIMITS.password.min,
    `A password has at least ${LIMITS.password.min} characters.`
  )
  .refine(
    (value) => countCharacters(value) <= LIMITS.password.max,
    `A password has at most ${LIMITS.password.max} characters.`
  );

const ticket = storableString().min(1).max(200);
const code = z
  .string()
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

export const Credentials = z.object({ email, password });

/** Any password may be tried: one that breaks the rules is simply wrong. */
export const SignInFields = z.object({
  email,
  password: storableString().min(1, 'Enter your password.'),
});

export const CodeAnswer = z.object({ ticket, code });
export type CodeAnswer = z.infer<typeof CodeAnswer>;

export const ResetRequest = z.object({ email });
export const ResetAnswer = CodeAnswer.extend({ password });

const Ticket = z.object({ ticket: z.string() });

export const Login = z.object({ token: z.string(), user: Me });
export type Login = z.infer<typeof Login>;

export const accountRoutes = {
  signUp: {
    method: 'POST',
    path: '/auth/signup',
    summary:
      'Start signing up. A code goes out by mail; call again for a new one.',
    access: 'guest',
    rateLimit: 'mailedCodes',
    input: Credentials,
    output: Ticket,
  },
  verifySignUp: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Finish signing up with the mailed code.',
    access: 'guest',
    rateLimit: 'signIn',
    input: CodeAnswer,
    output: Login,
  },
  signIn: {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with email and password.',
    access: 'guest',
    rateLimit: 'signIn',
    input: SignInFields,
    output: Login,
  },
  requestReset: {
    method: 'POST',
    path: '/auth/reset',
    summary:
      'Start a password reset. A code goes out by mail; call again for a new one.',
    access: 'guest',
    rateLimit: 'mailedCodes',
    input: ResetRequest,
    output: Ticket,
  },
  verifyReset: {
    method: 'POST',
    path: '/auth/reset/verify',
    summary: 'Set a new password with the mailed code. All earlier tokens end.',
    access: 'guest',
    rateLimit: 'signIn',
    input: ResetAnswer,
    output: Login,
  },
  signInWithProvider: {
    method: 'POST',
    path: '/auth/social',
    summary:
      'Sign in or up with an Apple or Google identity token, whose nonce claim is the hex SHA-256 of `nonce`.',
    access: 'guest',
    rateLimit: 'signIn',
    input: z.object({
      provider: z.enum(SOCIAL_PROVIDERS),
      idToken: z.string().min(1).max(8192),
      nonce: storableString().min(1).max(200),
    }),
    output: Login,
  },
  signOut: {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this token and forget this phone’s push token.',
    input: nothing,
    output: nothing,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/account',
    summary: 'Erase my account.',
    input: nothing,
    output: nothing,
  },
} satisfies RouteTable;
