// Exports the iOS and Android Hermes bundles, then checks their size and contents.
import { exportBundles } from './exportBundles.js';
import { findBundleProblems } from './findBundleProblems.js';
import { reportCheck } from './reportCheck.js';

for (const { platform, byteCount, sources } of await exportBundles()) {
  reportCheck(
    `${platform} bundle: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules`,
    findBundleProblems({ byteCount, sources }),
  );
}
