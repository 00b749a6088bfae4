import { copyDatabase } from '../../platform/database/copy';
import { markAsMoved } from '../../platform/database/moved';
import { openDatabase } from '../../platform/database/open';
import { createLog } from '../../platform/log';
import { OperatorError } from '../../platform/settings';
import type { AdminCommand } from './command';
import { embeddedSettings, requireDatabaseIn } from './embedded-folder';

async function move(url: string): Promise<string> {
  if (!/^postgres(ql)?:\/\//.test(url)) throw new OperatorError('Give a postgres:// URL.');
  const settings = embeddedSettings();
  requireDatabaseIn(settings.DATA_DIR);
  const log = createLog(settings);
  const source = await openDatabase(settings, log);
  try {
    const target = await openDatabase({ ...settings, DATABASE_URL: url }, log);
    const rows = await copyDatabase(source.db, target.db).finally(() => target.close());
    markAsMoved(settings.DATA_DIR);
    return `Copied ${rows} rows. Start the server with DATABASE_URL set to that address, and the same DATA_DIR for the media.`;
  } finally {
    await source.close();
  }
}

export const moveToPostgres: AdminCommand = { name: 'move-to-postgres', argument: 'URL', run: move };
