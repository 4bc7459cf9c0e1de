// Prints "passed failed" from a Jest or Playwright JSON report. A test that was
// skipped, or that passed only on a retry, counts as failed.
const { readFileSync } = require('node:fs');

const report = JSON.parse(readFileSync(process.argv[2], 'utf8'));
const { stats } = report;
const counts = stats
  ? [stats.expected, stats.unexpected + stats.flaky + stats.skipped]
  : [report.numPassedTests, report.numTotalTests - report.numPassedTests];
console.log(counts.join(' '));
