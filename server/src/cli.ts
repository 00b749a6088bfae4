#!/usr/bin/env node
import { serve } from './commands/serve';
import { OperatorError } from './platform/settings';

const commands = new Map<string, (args: string[]) => Promise<void>>([['serve', serve]]);

const [name = '', ...args] = process.argv.slice(2);
try {
  const command = commands.get(name);
  if (!command) throw new OperatorError(`Usage: social-commerce ${[...commands.keys()].join(' | ')}`);
  await command(args);
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
