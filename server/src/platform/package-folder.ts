import { createRequire } from 'node:module';
import path from 'node:path';

/** The same from source, from the bundle and from an installed package. */
export const PACKAGE_FOLDER = path.dirname(createRequire(import.meta.url).resolve('#package'));
