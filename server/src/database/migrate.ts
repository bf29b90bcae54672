import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator, sql } from 'kysely';

import type { Database } from './database';
import { accountsMigration } from './migrations/001-accounts';
import { connectionsMigration } from './migrations/002-connections';
import { libraryMigration } from './migrations/003-library';
import { contentMigration } from './migrations/004-content';
import { publishingMigration } from './migrations/005-publishing';
import { activityMigration } from './migrations/006-activity';
import { planningMigration } from './migrations/007-planning';
import { guestReviewsMigration } from './migrations/008-guest-reviews';
import { filterIndexesMigration } from './migrations/009-filter-indexes';
import { backgroundDeletionMigration } from './migrations/010-background-deletion';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

/** A released migration is never edited; a schema change is a new entry. */
const migrations = {
  '001-accounts': createMigration(accountsMigration),
  '002-connections': createMigration(connectionsMigration),
  '003-library': createMigration(libraryMigration),
  '004-content': createMigration(contentMigration),
  '005-publishing': createMigration(publishingMigration),
  '006-activity': createMigration(activityMigration),
  '007-planning': createMigration(planningMigration),
  '008-guest-reviews': createMigration(guestReviewsMigration),
  '009-filter-indexes': createMigration(filterIndexesMigration),
  '010-background-deletion': createMigration(backgroundDeletionMigration),
};

export function createMigrator(database: Database): Migrator {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  return new Migrator({ db: database, provider });
}

/** Brings the schema and the task queue up to date. Several processes may call it at once. */
export async function migrateDatabase(database: Database, databaseUrl: string): Promise<void> {
  const { error } = await createMigrator(database).migrateToLatest();
  if (error) throw new Error('database migration failed', { cause: error });
  await runMigrations({ connectionString: databaseUrl });
}
