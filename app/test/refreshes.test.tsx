import { FlatList } from 'react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_ME, SAMPLE_PARTNER } from '../../dev/src/standIns/samples';
import { testPhone } from './support/phone';

const PAGES = 8;

/** Each page has one card, whose name says which page it is and how often that was fetched. */
async function openDiscover() {
  const phone = testPhone();
  const fetches = Array(PAGES).fill(0);
  phone.server.answers.discover = ({ cursor = '0' }) => ({
    items: [
      {
        ...SAMPLE_PARTNER,
        id: cursor,
        displayName: `Page ${cursor} fetch ${++fetches[+cursor]}`,
        age: 29,
        level: 'beginner',
        cardUrl: null,
        otherCity: null,
        score: 30,
        shared: { gym: false, goals: [], styles: [], slots: [] },
      },
    ],
    nextCursor: +cursor + 1 < PAGES ? String(+cursor + 1) : undefined,
  });
  await phone.start();
  await waitFor(async () =>
    expect(await AsyncStorage.getItem(`${SAMPLE_ME.id}:answers`)).toContain(
      'Page 0'
    )
  );
  fetches.fill(0);
  return { phone, fetches };
}

const settle = () => act(() => jest.advanceTimersByTimeAsync(3000));

const scrollTo = (key) =>
  act(async () =>
    screen
      .UNSAFE_getByType(FlatList)
      .props.onViewableItemsChanged({ viewableItems: [{ key }] })
  );

test('a start on saved answers asks for each of them once', async () => {
  const { phone } = await openDiscover();
  phone.server.calls.length = 0;

  await phone.restart();
  await settle();

  const names = phone.server.calls.map(({ name }) => name);
  expect(names).toEqual(
    expect.arrayContaining(['getMe', 'discover', 'listBuddies'])
  );
  expect(names).toEqual([...new Set(names)]);
});

test('saved answers are refreshed even if the socket never opens', async () => {
  const { phone, fetches } = await openDiscover();
  await act(async () => phone.chat.setReachable(false));

  await phone.restart();

  await waitFor(() => expect(fetches[0]).toBe(1));
});

test('events that come together share one refresh', async () => {
  const { phone, fetches } = await openDiscover();

  await act(async () => {
    phone.chat.emit('changed', { lists: ['discover'] });
    phone.chat.emit('changed', { lists: ['discover', 'me'] });
  });
  await settle();

  expect(fetches[0]).toBe(1);
});

test('a long Discover refreshes its pages as they come near the view', async () => {
  const { phone, fetches } = await openDiscover();
  for (let page = 1; page < PAGES; page++) {
    fireEvent.press(await screen.findByText('Load more'));
    await screen.findByText(`Page ${page} fetch 1, 29`);
  }

  await scrollTo('7');
  await act(async () => phone.chat.emit('changed', { lists: ['discover'] }));
  await screen.findByText('Page 7 fetch 2, 29');
  expect(fetches).toEqual([1, 1, 1, 1, 1, 1, 2, 2]);

  await scrollTo('3');
  await screen.findByText('Page 3 fetch 2, 29');
  expect(fetches).toEqual([2, 1, 2, 2, 2, 1, 2, 2]);
  expect(screen.getAllByText(/^Page/)).toHaveLength(PAGES);
});
