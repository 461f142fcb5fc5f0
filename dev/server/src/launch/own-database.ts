import { rootCause } from '@overline/server/failures';
import pg from 'pg';
import { query } from './cluster.ts';

const MARK = 'Overline dev database: ';
const IN_USE = '55006';

/** A database that the dev tools made. Its comment says so, and no other is ever touched. */
export class OwnDatabase {
  readonly url: string;
  private readonly quoted: string;

  constructor(
    private readonly cluster: string,
    readonly name: string,
  ) {
    const url = new URL(cluster);
    url.pathname = `/${name}`;
    this.url = url.href;
    this.quoted = pg.escapeIdentifier(name);
  }

  /** Keeps the database if it holds these contents, and otherwise makes it anew. */
  async ensure(contents: string): Promise<void> {
    if ((await this.contents()) === contents) return;
    await this.drop();
    await this.create(contents, `template0 encoding 'UTF8'`);
  }

  async copyFrom(template: OwnDatabase): Promise<void> {
    await this.create((await template.contents()) ?? '', template.quoted);
  }

  /** Without `force`, a database that a server is using is left alone. */
  async drop({ force = false } = {}): Promise<void> {
    if ((await this.contents()) === null) return;
    try {
      await query(this.cluster, `drop database ${this.quoted} ${force ? 'with (force)' : ''}`);
    } catch (error) {
      if (rootCause(error).code !== IN_USE) throw error;
      throw new Error(
        `The database ${this.name} is in use: stop what uses it, or name another with --database.`,
      );
    }
  }

  private async create(contents: string, template: string): Promise<void> {
    await query(this.cluster, `create database ${this.quoted} template ${template}`);
    const comment = pg.escapeLiteral(MARK + contents);
    await query(this.cluster, `comment on database ${this.quoted} is ${comment}`);
  }

  private async contents(): Promise<string | null> {
    const [found] = await query<{ comment: string | null }>(
      this.cluster,
      `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
      [this.name],
    );
    if (!found) return null;
    if (found.comment?.startsWith(MARK)) return found.comment.slice(MARK.length);
    throw new Error(
      `The database ${this.name} was not made by Overline's dev tools: name another with --database.`,
    );
  }
}
