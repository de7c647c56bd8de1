import { Command } from 'commander';

import { reportFatalError } from '../reportFatalError.js';
import { createCenterCommand } from './centerCommand.js';
import { createDatasetCommand } from './datasetCommand.js';
import { createNoticeCommand } from './noticeCommand.js';

// npm runs a script in the repository root, but path arguments are relative to the user's shell.
if (process.env.npm_lifecycle_event === 'operator') process.chdir(process.env.INIT_CWD);

await new Command('operator')
  .description('Publishes institution data and notices to the database at DATABASE_URL.')
  .addCommand(createDatasetCommand())
  .addCommand(createNoticeCommand())
  .addCommand(createCenterCommand())
  .parseAsync()
  .catch(reportFatalError);
