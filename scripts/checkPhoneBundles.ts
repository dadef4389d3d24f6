/** Checks the output of `expo export`: each bundle's size, and that it holds nothing from dev/. */
import { globSync, readFileSync, statSync } from 'node:fs';

const MAX_BUNDLE_BYTES = 8_000_000;
const DEVELOPMENT_SOURCE = /^\/?(dev|__tests__|scripts)\//;

function findProblems(platform: string): string[] {
  const [bundlePath] = globSync(`dist/_expo/static/js/${platform}/*.hbc`);
  const { size } = statSync(bundlePath);
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  console.log(`${platform}: ${size} bytes of Hermes bytecode from ${sources.length} modules`);
  return [
    ...(size > MAX_BUNDLE_BYTES
      ? [`size must be at most ${MAX_BUNDLE_BYTES}, received ${size}`]
      : []),
    ...sources
      .filter((source) => DEVELOPMENT_SOURCE.test(source))
      .map((source) => `it includes ${source}`),
  ].map((problem) => `${platform} bundle: ${problem}`);
}

const problems = ['ios', 'android'].flatMap(findProblems);
if (problems.length > 0) throw new Error(problems.join('\n'));
