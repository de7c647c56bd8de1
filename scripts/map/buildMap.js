import { program } from 'commander';
import { buildMapAsset } from './buildMapAsset.js';
import { MapInputError } from './MapInputError.js';

program
  .name('npm run map:build --')
  .description('Builds the offline street map that the app bundles.')
  .argument('<source>', 'path or http(s) URL of a PMTiles archive in the Protomaps v4 schema')
  .showHelpAfterError()
  .parse();

try {
  await buildMapAsset({ source: program.args[0] });
} catch (error) {
  if (!(error instanceof MapInputError)) {
    throw error;
  }
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
