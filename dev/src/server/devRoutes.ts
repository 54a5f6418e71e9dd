import {
  givenInstant,
  parseInput,
  Refusal,
  SERVER_TIME_HEADER,
} from '@repfellow/contract';
import cors from 'cors';
import express, { type RequestHandler, Router } from 'express';
import { z } from 'zod';

import type { Mailbox, PushRecorder } from './recorders';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])$/;
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
const LOOPBACK_PEER = /^(::1|(::ffff:)?127\.[\d.]+)$/;

/** Checks the host and origin too: a foreign web page also calls from loopback. */
const onlyLoopback: RequestHandler = (req, _res, next) => {
  const isLocal =
    LOOPBACK_PEER.test(req.socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(req.hostname) &&
    LOOPBACK_ORIGIN.test(req.headers.origin ?? 'http://localhost');
  next(
    isLocal
      ? undefined
      : new Refusal('forbidden', 'Dev routes answer on loopback only.')
  );
};

export interface DevControls {
  mailbox: Mailbox;
  pushes: PushRecorder;
  /** Resolves once all work that is due by then has run. */
  setClock(now: Date | string): Promise<void>;
}

export function devRoutes({ mailbox, pushes, setClock }: DevControls): Router {
  return Router()
    .use(
      cors({
        origin: LOOPBACK_ORIGIN,
        exposedHeaders: SERVER_TIME_HEADER,
        maxAge: 7200,
      })
    )
    .use('/dev', onlyLoopback, express.json())
    .put('/dev/clock', async (req, res) => {
      const { now } = parseInput(z.object({ now: givenInstant() }), req.body);
      await setClock(now);
      res.json({ now });
    })
    .get('/dev/mail', (req, res) => {
      const { to } = parseInput(
        z.object({ to: z.string().optional() }),
        req.query
      );
      res.json({ items: mailbox.sentTo(to) });
    })
    .get('/dev/pushes', (req, res) => {
      const { token } = parseInput(z.object({ token: z.string() }), req.query);
      res.json({ items: pushes.sentTo(token) });
    });
}
