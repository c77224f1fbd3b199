/** Exports the Android and iOS release bundles, and fails if either holds development code. */
import { execSync } from 'node:child_process';
import { globSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];

/** Source map paths start at the repository root. */
const ENTRY_SOURCE = '/mobile/index.ts';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests|e2e)\/|^\/mobile\/.*\.test\.tsx?$/;

/** Metro writes an index source map, with one section for each module. */
interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

function readSources(mapPath: string): string[] {
  const { sections } = JSON.parse(readFileSync(mapPath, 'utf8')) as IndexSourceMap;
  return sections.flatMap((section) => section.map.sources);
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = globSync(path.join(outputDirectory, '**', platform, '*.map')).flatMap(
    readSources,
  );
  // Without this, a missing map or another path format would pass as a clean bundle.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, no development code`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'waymeter-bundles-'));
try {
  const platformOptions = PLATFORMS.map((platform) => `--platform ${platform}`).join(' ');
  // Hermes ships no bytecode compiler for Linux on Arm, and the check needs only the source maps.
  execSync(
    `npx expo export ${platformOptions} --source-maps --no-bytecode --output-dir "${outputDirectory}"`,
    { cwd: 'mobile', stdio: 'inherit' },
  );
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform);
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
