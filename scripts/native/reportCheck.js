/** Prints the outcome of one check and sets a failing exit code if it has problems. */
export function reportCheck(title, problems) {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'} ${title}`);
  for (const problem of problems) {
    console.error(`  ${problem}`);
    process.exitCode = 1;
  }
}
