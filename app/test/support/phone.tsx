import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';

import { chatEmitter } from '../../../dev/src/standIns/chatEmitter';
import { localPush } from '../../../dev/src/standIns/localPush';
import { memoryMedia } from '../../../dev/src/standIns/memoryMedia';
import { memoryServer } from '../../../dev/src/standIns/memoryServer';
import { SAMPLE_ME } from '../../../dev/src/standIns/samples';
import { Repfellow } from '../../src/Repfellow';
import { provideServices } from '../../src/services';
import { hideToast } from '../../src/services/toasts';
import { leaveAccount, useLogin } from '../../src/store/login';

// Lists and tabs update on timers, which now fire only while a test waits.
jest.useFakeTimers();
notifyManager.setNotifyFunction((notify) => act(notify));

/** A phone made of stand-ins. Shape them, then `start` the whole app on it. */
export function testPhone({ signedIn = true, ...overrides } = {}) {
  let saved = signedIn ? { token: 'token', userId: SAMPLE_ME.id } : null;
  let online = true;
  let tellNetwork = (_online: boolean) => {};
  const server = memoryServer();
  const chat = chatEmitter(() => saved.userId, server.records.messages);
  const services = {
    api: server.api,
    auth: server.api,
    chat,
    media: memoryMedia(),
    network: {
      watch(handler) {
        tellNetwork = handler;
        handler(online);
        return () => {};
      },
    },
    push: localPush(server.api),
    vault: {
      read: async () => saved,
      write: async (login) => void (saved = login),
      clear: async () => void (saved = null),
    },
    social: {},
    photoPicker: { pick: jest.fn(), openSettings: jest.fn() },
    shareSheet: { shareText: jest.fn(), shareCalendarFile: jest.fn() },
    GymMap: null,
    StartPicker: () => null,
    ...overrides,
  };

  async function start() {
    provideServices(services);
    render(<Repfellow />);
    await act(async () => {});
  }

  return {
    ...services,
    server,
    start,
    /** Loses all that is in memory, and keeps what is on the phone. */
    async restart() {
      const login = saved;
      await quit();
      saved = login;
      await start();
    },
    setOnline: (value: boolean) =>
      act(async () => {
        online = value;
        tellNetwork(value);
        chat.setReachable(value);
      }),
  };
}

async function quit() {
  await act(async () => hideToast());
  cleanup();
  if (useLogin.getState().restored) await leaveAccount({ erase: false });
  useLogin.setState({ restored: false });
}

afterEach(async () => {
  await quit();
  await AsyncStorage.clear();
});
