import { AppState } from 'react-native';
import { create } from 'zustand';

import { services } from '../services';
import type { PushPermission } from '../services/push';
import { accountStore } from './accountStore';
import { useLogin } from './login';

interface PushState {
  /** Null until the phone has said. */
  permission: PushPermission | null;
  /** Allowed, but the phone gave no token to send to. */
  tokenMissing: boolean;
}

export const usePushState = create<PushState>(() => ({
  permission: null,
  tokenMissing: false,
}));

const question = accountStore('pushQuestion', { asked: false });

/** From then on the app asks only when the member taps for it. */
export function notePushesOffered(): void {
  question.setState({ asked: true });
}

export async function askForPushes(): Promise<void> {
  notePushesOffered();
  usePushState.setState({ permission: await services().push.askPermission() });
}

/** A member who signs in on a new phone has no onboarding to ask them. */
export async function askForPushesOnce(): Promise<void> {
  if (!question.getState().asked) await askForPushes();
}

async function readPermission(): Promise<void> {
  usePushState.setState({ permission: await services().push.permission() });
}

export async function openPushSettings(): Promise<void> {
  await services().push.openSettings();
  await readPermission();
}

/** Keeps this phone's token on the server for as long as the phone allows pushes. */
export function keepPushesRegistered(): () => void {
  const { push, chat } = services();
  // What the server holds for this login: null for no token, undefined if unknown.
  let held: string | null | undefined;
  let offered: string | undefined;
  let turn = Promise.resolve();
  let stopped = false;

  async function reconcile(): Promise<void> {
    const allowed = usePushState.getState().permission === 'granted';
    const token = allowed ? await push.deviceToken().catch(() => null) : null;
    const tokenMissing = allowed && token === null;
    usePushState.setState({ tokenMissing });
    if (stopped || tokenMissing || token === held) return;

    const outdated = held;
    held = undefined;
    if (outdated || token === null) await push.unregister();
    if (token !== null) await push.register(token);
    held = token;
  }

  // What fails here is tried again when the connection or the app comes back.
  function check(): void {
    turn = turn
      .then(readPermission)
      .then(reconcile)
      .catch(() => {});
  }

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') check();
  });
  const stops = [
    () => foreground.remove(),
    chat.onConnection((connected) => connected && check()),
    usePushState.subscribe(({ permission }, before) => {
      if (permission !== before.permission) check();
    }),
    push.onTokenChange((token) => {
      // Reading the token reports it here too, changed or not.
      if (token !== offered) check();
      offered = token;
    }),
  ];
  check();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    // The next person on this phone must not read or open them.
    if (!useLogin.getState().userId) void push.clearDelivered();
  };
}
