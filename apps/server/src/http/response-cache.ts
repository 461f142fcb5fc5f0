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
  private check = { at: -Infinity, version: Promise.resolve(0) };

  constructor(
    private readonly database: Database,
    private readonly snapshots: Snapshots,
    private readonly clock: Clock,
  ) {}

  /** `variant` holds all that the reply depends on: the validated input and the caller's access. */
  async send(reply: FastifyReply, variant: unknown, build: Build): Promise<void> {
    const key = `${reply.request.routeOptions.url}${JSON.stringify(variant)}`;
    const version = await this.currentVersion();
    const now = this.clock.now();
    const held = this.entries.get(key);
    const fresh = held && held.version >= version && held.from <= now && now < held.until;
    sendPacked(reply, fresh ? held : await this.rebuild(key, version, build));
  }

  private currentVersion(): Promise<number> {
    const at = performance.now();
    if (at - this.check.at > VERSION_CHECK_MS) {
      this.check = { at, version: readVersions(this.database.db).then((all) => all().version) };
    }
    return this.check.version;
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
