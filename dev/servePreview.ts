import { runProgram, stopOnSignal } from '@kvist/server/runProgram';

import { startPreview } from './preview';

await runProgram(async () => stopOnSignal(await startPreview()));
