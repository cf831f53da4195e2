import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';

import { migrateDatabase } from '@gable/server/db/migrate';
import pg from 'pg';

import { runQuery } from './runQuery';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/gable_dev';

/** From the environment, else from `.env`, else the default. */
export function getDevDatabaseUrl(): string {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function createMissingDatabase(databaseUrl: string): Promise<void> {
  const adminUrl = replaceDatabaseName(databaseUrl, 'postgres');
  const name = getDatabaseName(databaseUrl);
  const matches = await runQuery(adminUrl, 'select from pg_database where datname = $1', [name]);
  if (matches.length === 0) {
    await runQuery(
      adminUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createMissingDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);
}

/** Creates a database with a random name and no tables, and returns its URL. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    getDevDatabaseUrl(),
    `gable_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createMissingDatabase(databaseUrl);
  return databaseUrl;
}

/** Creates a migrated database with a random name, and returns its URL. */
export async function createTemporaryDatabase(): Promise<string> {
  const databaseUrl = await createEmptyDatabase();
  await migrateDatabase(databaseUrl);
  return databaseUrl;
}

/** Copies a database that has no open connection, and returns the copy's URL. */
export async function copyDatabase(databaseUrl: string): Promise<string> {
  const name = getDatabaseName(databaseUrl);
  const copyName = `${name}_copy`;
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `create database ${pg.escapeIdentifier(copyName)} template ${pg.escapeIdentifier(name)}`,
  );
  return replaceDatabaseName(databaseUrl, copyName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runQuery(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database ${name} with (force)`,
  );
}
