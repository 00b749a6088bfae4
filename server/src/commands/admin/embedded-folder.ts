import { existsSync } from 'node:fs';

import { databaseFolder } from '../../platform/database/embedded';
import { OperatorError, readSettings, type Settings } from '../../platform/settings';

/** The settings of a command that works only on the embedded database. */
export function embeddedSettings(): Settings {
  const settings = readSettings(process.env);
  if (settings.DATABASE_URL) {
    throw new OperatorError(
      'This command works on the embedded database, but DATABASE_URL is set. For PostgreSQL, use pg_dump and pg_restore.',
    );
  }
  return settings;
}

export function requireDatabaseIn(dataFolder: string): void {
  if (!existsSync(databaseFolder(dataFolder)))
    throw new OperatorError(`There is no database in ${dataFolder}. Set DATA_DIR to the server's folder.`);
}
