#!/usr/bin/env node
import { admin } from './commands/admin';
import { demo } from './commands/demo';
import { serve } from './commands/serve';
import { Outage } from './platform/outage';
import { OperatorError } from './platform/settings';

const commands = new Map<string, (args: string[]) => Promise<void>>([
  ['serve', serve],
  ['demo', demo],
  ['admin', admin],
]);

function isPortTaken(error: unknown): error is { port: number } {
  return error instanceof Error && 'code' in error && error.code === 'EADDRINUSE';
}

function explain(error: unknown): unknown {
  if (isPortTaken(error))
    return `Port ${error.port} is in use. Stop what is using it, or set ${String(error.port) === process.env.METRICS_PORT ? 'METRICS_PORT' : 'PORT'} to another.`;
  return error instanceof OperatorError || error instanceof Outage ? error.message : error;
}

const [name = '', ...args] = process.argv.slice(2);
try {
  const command = commands.get(name);
  if (!command) throw new OperatorError(`Usage: social-commerce ${[...commands.keys()].join(' | ')}`);
  await command(args);
} catch (error) {
  console.error(explain(error));
  process.exit(1);
}
