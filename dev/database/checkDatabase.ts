import { runCommand } from '@treadcast/server/src/cli/runCommand.ts';
import { runAdminStatement } from './databases.ts';

await runCommand(() => runAdminStatement('SELECT 1'));
