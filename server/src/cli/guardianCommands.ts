import type { Command } from 'commander';

import { runCommand } from './runCommand';
import { updateGuardianBlock } from '../modules/roster/guardianBlocks';

const COMMANDS = [
  {
    name: 'block-guardian',
    description: "end a guardian's access to a child, whatever later imports say",
    isBlocked: true,
  },
  { name: 'unblock-guardian', description: 'remove a block', isBlocked: false },
];

export function registerGuardianCommands(program: Command): void {
  for (const { name, description, isBlocked } of COMMANDS) {
    program
      .command(name)
      .description(description)
      .argument('<guardianId>', "the guardian's roster id")
      .argument('<childId>', "the child's roster id")
      .action((guardianRosterId: string, childRosterId: string) =>
        runCommand(async context => {
          const update = { guardianRosterId, childRosterId, isBlocked };
          const link = await updateGuardianBlock(context, update);
          const report = `${link.guardianName} is ${isBlocked ? 'blocked' : 'not blocked'} from ${link.childName}.`;
          return link.isBlocked === isBlocked ? `${report} Nothing changed.` : report;
        })
      );
  }
}
