import { createSearchIndex, MAX_QUERY_LENGTH, searchInstitutions } from '@baeumgil/core';
import { Command } from 'commander';

import { listCenters } from '../datasets/listCenters.js';
import { OperatorError } from '../OperatorError.js';
import { formatInstitution } from './formatInstitution.js';
import { withOperatorDatabase } from './withOperatorDatabase.js';

async function runList(queryWords) {
  const query = queryWords.join(' ');
  if (query.length > MAX_QUERY_LENGTH) {
    throw new OperatorError(`The query must have at most ${MAX_QUERY_LENGTH} characters.`);
  }
  const centers = await withOperatorDatabase(listCenters);
  if (centers.length === 0) {
    throw new OperatorError('No center is published. Run "dataset publish" first.');
  }
  const matches = searchInstitutions(createSearchIndex(centers), { kind: 'center', query });
  console.log(matches.map(formatInstitution).join('\n') || `No center matches "${query}".`);
}

export function createCenterCommand() {
  const command = new Command('center').description('look up support centers');
  command
    .command('list')
    .description('list the published centers with their ids')
    .argument('[query...]', 'parts of a name, region or district')
    .action(runList);
  return command;
}
