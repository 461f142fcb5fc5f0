import { hash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import type { FastifyReply } from 'fastify';

/** A body made ready once, to be sent any number of times. */
export interface PackedJson {
  plain: Buffer;
  gzipped: Buffer;
  etag: string;
}

const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/;

export function packJson(body: unknown): PackedJson {
  const plain = Buffer.from(JSON.stringify(body));
  return { plain, gzipped: gzipSync(plain), etag: `W/"${hash('sha1', plain, 'base64url')}"` };
}

/** A CDN may keep an anonymous reply for a few seconds, and a signed-in one never. */
export function sendPacked(reply: FastifyReply, { plain, gzipped, etag }: PackedJson): void {
  const { headers } = reply.request;
  reply.headers({
    etag,
    vary: 'Authorization, Accept-Encoding, Origin',
    'cache-control': headers.authorization ? 'private, no-cache' : 'public, max-age=0, s-maxage=10',
  });
  if (headers['if-none-match']?.includes(etag)) {
    reply.code(304).send();
    return;
  }
  const gzip = ACCEPTS_GZIP.test(headers['accept-encoding'] ?? '');
  if (gzip) reply.header('content-encoding', 'gzip');
  reply.type('application/json; charset=utf-8').send(gzip ? gzipped : plain);
}
