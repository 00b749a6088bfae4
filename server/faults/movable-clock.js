// Loaded into a server process, so that a test can move its clock: it writes an offset, then signals.
import { readFileSync } from 'node:fs';

const realNow = Date.now;
const readOffset = () => Number(readFileSync(process.env.CLOCK_FILE, 'utf8'));
let offsetMs = readOffset();
process.on('SIGUSR2', () => (offsetMs = readOffset()));
Date.now = () => realNow() + offsetMs;
