import { OperatorError } from '../platform/settings';
import * as listed from './admin/commands';
import type { AdminCommand } from './admin/command';

const commands: AdminCommand[] = Object.values(listed);

export async function admin([name, argument, ...extra]: string[]): Promise<void> {
  const command = commands.find((candidate) => candidate.name === name);
  if (!command || argument === undefined || extra.length > 0) {
    const usages = (command ? [command] : commands).map(
      (usable) => `social-commerce admin ${usable.name} ${usable.argument}`,
    );
    throw new OperatorError(`Usage: ${usages.join('\n       ')}`);
  }
  console.log(await command.run(argument));
}
