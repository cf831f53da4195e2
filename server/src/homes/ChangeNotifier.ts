import { EventEmitter } from 'node:events';

import { sql } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS, type Database } from '../db/database';

const CHANNEL = 'home_changes';
const RECONNECT_DELAY_MS = 500;

interface HomeWatch {
  /** Resolves when the home may have changed, at the timeout, or on `cancelWatch`. */
  notification: Promise<void>;
  cancelWatch: () => void;
}

/** Wakes the waiting changes requests of every instance through LISTEN and NOTIFY. */
export class ChangeNotifier {
  isStopped = false;
  /** Event names are home ids. */
  private readonly emitter = new EventEmitter().setMaxListeners(0);
  private client: pg.Client | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly databaseUrl: string,
    private readonly db: Database,
    private readonly log: FastifyBaseLogger,
  ) {}

  /** Opens the LISTEN connection, and reopens it whenever it is lost. */
  async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30_000,
    });
    this.client = client;
    client.on('notification', ({ payload = '' }) => this.emitter.emit(payload));
    client.on('error', (error) => this.scheduleReconnect(client, error));
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      // Notifications sent while the connection was down are lost.
      this.wakeAllWatches();
    } catch (error) {
      this.scheduleReconnect(client, error);
    }
  }

  async stopListening(): Promise<void> {
    this.isStopped = true;
    clearTimeout(this.reconnectTimer);
    this.wakeAllWatches();
    await this.client?.end();
  }

  /** Call after the commit: NOTIFY inside a transaction serializes all commits. */
  async publishChange(homeId: string): Promise<void> {
    try {
      await this.db.execute(sql`select pg_notify(${CHANNEL}, ${homeId})`);
    } catch (error) {
      // The write is committed, and waiting requests read it at their timeout.
      this.log.warn({ err: error }, 'NOTIFY failed');
    }
  }

  watchHome(homeId: string, timeoutMs: number): HomeWatch {
    let cancelWatch = (): void => {};
    const notification = new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, timeoutMs);
      this.emitter.once(homeId, resolve);
      cancelWatch = (): void => {
        clearTimeout(timer);
        this.emitter.off(homeId, resolve);
        resolve();
      };
    });
    return { notification, cancelWatch };
  }

  private wakeAllWatches(): void {
    for (const homeId of this.emitter.eventNames()) this.emitter.emit(homeId);
  }

  private scheduleReconnect(client: pg.Client, error: unknown): void {
    if (this.isStopped || this.client !== client) return;
    this.log.warn({ err: error }, 'LISTEN connection lost');
    this.client = null;
    void client.end();
    this.reconnectTimer = setTimeout(() => void this.startListening(), RECONNECT_DELAY_MS);
  }
}
