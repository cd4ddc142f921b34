import { Command } from 'commander';

import { runProgram } from '../runProgram';
import { registerActivationCommands } from './activationCommands';
import { registerGoalCommands } from './goalCommands';
import { registerGuardianCommands } from './guardianCommands';
import { registerPrivacyCommands } from './privacyCommands';
import { registerRosterCommands } from './rosterCommands';

const program = new Command('npm run cli --').description('Operator commands for Kvist');
registerRosterCommands(program);
registerActivationCommands(program);
registerGuardianCommands(program);
registerGoalCommands(program);
registerPrivacyCommands(program);

await runProgram(() => program.parseAsync());
