import type { Feature } from '../../feature';
import { readHistory } from './history';
import { sendText } from './send';
import { advanceReadMark, showTyping } from './signals';
import { getChat, listChats } from './summaries';

export const chat: Feature = {
  routes: {
    listPastChats: (ctx, { cursor }) => listChats(ctx, { open: false, cursor }),
    getChat,
    listMessages: readHistory,
  },
  events: { message: sendText, typing: showTyping, read: advanceReadMark },
};
