import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { OperatorError } from '../settings';

function markerIn(dataFolder: string): string {
  return path.join(dataFolder, 'moved-to-postgres');
}

export function markAsMoved(dataFolder: string): void {
  writeFileSync(markerIn(dataFolder), '', { flush: true });
}

/** The old database would take writes that PostgreSQL never sees, and sweep away media that it now uses. */
export function refuseIfMoved(dataFolder: string): void {
  if (!existsSync(markerIn(dataFolder))) return;
  throw new OperatorError(
    `The database in ${dataFolder} was moved to PostgreSQL, so set DATABASE_URL. ` +
      `To go back to it as it was before the move, delete ${markerIn(dataFolder)}.`,
  );
}
