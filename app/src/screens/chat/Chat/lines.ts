import type { ChatSummary, Message } from '@repfellow/contract';
import { differenceInMinutes, isSameDay } from 'date-fns';

import { showDay, showTime } from '../../../utils/dates';

/** A longer pause ends a run of one person's messages, which share a time. */
const RUN_MINUTES = 10;

export interface LineFacts {
  /** Who wrote it, where it wasn't me. */
  speaker?: string;
  startsDay: boolean;
  caption?: string;
}

/** Tells how the message at a position of the thread, which is newest first, is shown. */
export function describeLines(
  messages: Message[],
  { user, partnerRead }: ChatSummary
): (message: Message, position: number) => LineFacts {
  const isMine = ({ type, senderId }: Message): boolean =>
    type !== 'system' && senderId !== user.id;
  const lastSent = messages.find(isMine);
  const lastRead = messages.find(
    (message) => isMine(message) && message.seq <= (partnerRead?.seq ?? 0)
  );

  function captionOf(message: Message, next?: Message): string | undefined {
    if (partnerRead && message === lastRead)
      return `Read ${showReadTime(partnerRead.at, message)}`;
    if (message === lastSent) return `Sent ${showTime(message.sentAt)}`;
    const runGoesOn =
      next?.senderId === message.senderId &&
      next.type !== 'system' &&
      differenceInMinutes(next.sentAt, message.sentAt) < RUN_MINUTES;
    return runGoesOn ? undefined : showTime(message.sentAt);
  }

  return (message, position) => {
    const earlier = messages[position + 1];
    return {
      speaker: message.senderId === user.id ? user.displayName : undefined,
      startsDay: !earlier || !isSameDay(earlier.sentAt, message.sentAt),
      caption: captionOf(message, messages[position - 1]),
    };
  };
}

/** The caption stands under its message's day, so only another day needs naming. */
function showReadTime(readAt: string, { sentAt }: Message): string {
  return isSameDay(readAt, sentAt) ? showTime(readAt) : showDay(readAt);
}
