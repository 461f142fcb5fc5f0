import { Injectable } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';
import { readVersions } from '../database/data-version.ts';
import { Database } from '../database/database.ts';
import { Snapshots, type Snapshot } from '../league/snapshots.ts';
import { Clock } from '../services.ts';
import { packJson, sendPacked, type PackedJson } from './packed-json.ts';

type Build = (snapshot: Snapshot) => Promise<unknown>;

interface Entry extends PackedJson {
  version: number;
  from: number;
  until: number;
}

/** How long a write by any process can go unnoticed here. */
const VERSION_CHECK_MS = 100;
const MOST_ADDRESSES = 1000;
const MOST_BYTES = 24 * 1024 * 1024;

/** Replies that are the same for everyone with the same access, built once for each data version. */
@Injectable()
export class ResponseCache {
  private readonly entries = new LRUCache<string, Entry>({
    maxSize: MOST_BYTES,
    // A small Buffer keeps its whole block of memory alive, so that is what counts.
    sizeCalculation: ({ plain, gzipped }) => plain.buffer.byteLength + gzipped.buffer.byteLength,
  });
  private readonly building = new Map<string, Promise<Entry>>();
  private readonly visitorKeys = new LRUCache<string, string>({ max: MOST_ADDRESSES });
  private checked = { at: -Infinity, version: 0 };
  private checking: Promise<number> | undefined;

  constructor(
    private readonly database: Database,
    private readonly snapshots: Snapshots,
    private readonly clock: Clock,
  ) {}

  /** `variant` holds all that the reply depends on: the validated input and the caller's access. */
  async send(reply: FastifyReply, variant: unknown, build: Build): Promise<void> {
    const { url, headers } = reply.request;
    const key = `${url.split('?', 1)[0]}${JSON.stringify(variant)}`;
    if (!headers.authorization) this.visitorKeys.set(url, key);
    const version = this.knownVersion() ?? (await this.readVersion());
    sendPacked(reply, this.fresh(key, version) ?? (await this.rebuild(key, version, build)));
  }

  /** Answers a visitor's repeat of an address, which has passed its guard and schema before. */
  resend(reply: FastifyReply): boolean {
    const { method, url, headers } = reply.request;
    const key = method === 'GET' && !headers.authorization && this.visitorKeys.get(url);
    const version = this.knownVersion();
    const entry = key && version !== undefined && this.fresh(key, version);
    if (entry) sendPacked(reply, entry);
    return Boolean(entry);
  }

  private fresh(key: string, version: number): Entry | undefined {
    const held = this.entries.get(key);
    const now = this.clock.now();
    return held && held.version >= version && held.from <= now && now < held.until
      ? held
      : undefined;
  }

  private knownVersion(): number | undefined {
    return performance.now() - this.checked.at < VERSION_CHECK_MS
      ? this.checked.version
      : undefined;
  }

  private readVersion(): Promise<number> {
    const at = performance.now();
    this.checking ??= readVersions(this.database.db)
      .then((versions) => {
        this.checked = { at, version: versions().version };
        return this.checked.version;
      })
      .finally(() => (this.checking = undefined));
    return this.checking;
  }

  /** Callers who arrive during a build wait for it, so a new version costs one build a reply. */
  private rebuild(key: string, version: number, build: Build): Promise<Entry> {
    const flight = `${version} ${key}`;
    const started =
      this.building.get(flight) ??
      this.snapshots
        .read(async (snapshot) => {
          const packed = packJson(await build(snapshot));
          const { at: from, validUntil: until } = snapshot;
          const entry = { ...packed, version: snapshot.versions().version, from, until };
          this.entries.set(key, entry);
          return entry;
        })
        .finally(() => this.building.delete(flight));
    this.building.set(flight, started);
    return started;
  }
}
