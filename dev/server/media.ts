import fs from 'node:fs';
import { Router, type ErrorRequestHandler, type Request } from 'express';
import { errorCodeOf } from '@/ports';
import { FRAME_PATH, MEDIA_PATH, mediaQuery, type PageCalls } from '../bridge';
import type { NodePhone } from '../phone';

interface MediaOptions {
  phone: NodePhone;
  /** A secret that only the dev page is told. */
  mediaKey: string;
  drawFrame: PageCalls['drawFrame'];
}

/** Serves statuses and gallery files by their URIs, and a frame of each video. */
export function mediaRoutes({ phone, mediaKey, drawFrame }: MediaOptions): Router {
  const frames = new Map<string, Uint8Array>();
  const uriOf = (request: Request) => String(request.query.uri);

  async function frameOf(uri: string): Promise<Uint8Array> {
    const { size, mtimeMs } = fs.statSync(phone.controls.fileOf(uri));
    const version = `${uri}:${size}:${mtimeMs}`;
    const frame =
      frames.get(version) ?? (await drawFrame(`${MEDIA_PATH}?${mediaQuery(mediaKey, uri)}`));
    if (frame) frames.set(version, frame);
    // An empty picture fails to load, as an undecodable photo does.
    return frame ?? new Uint8Array();
  }

  const refuse: ErrorRequestHandler = (error, _request, response, _next) => {
    response.status(errorCodeOf(error) === 'not-found' ? 404 : (error.status ?? 500)).end();
  };

  return Router()
    .use([MEDIA_PATH, FRAME_PATH], (request, response, next) => {
      if (request.query.key !== mediaKey) return void response.sendStatus(403);
      response.set({
        'Access-Control-Allow-Origin': '*',
        'Cache-Control': 'private, no-cache',
        'Content-Security-Policy': 'sandbox',
        'X-Content-Type-Options': 'nosniff',
      });
      next();
    })
    .get(MEDIA_PATH, (request, response) => {
      response.sendFile(phone.controls.fileOf(uriOf(request)), { dotfiles: 'allow' });
    })
    .get(FRAME_PATH, async (request, response) => {
      response.type('jpeg').send(Buffer.from(await frameOf(uriOf(request))));
    })
    .use(refuse);
}
