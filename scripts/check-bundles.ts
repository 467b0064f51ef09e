import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_DIRECTORY, RELEASE_VARIABLES, runExpo } from './expo-project';

const PLATFORMS = ['ios', 'android'] as const;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN = /\/mobile-dev\/|\/(dev|test|e2e)\/|\/fake-/;
const REQUIRED_SOURCE = '/services/native/native-billing.ts';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function checkBundle(platform: string, bundlePath: string): void {
  const bytecode = readFileSync(bundlePath);
  if (bytecode.toString('hex', 0, 8) !== HERMES_MAGIC_NUMBER) {
    throw new Error(`the ${platform} bundle is not Hermes bytecode`);
  }

  // The source map names every module in the bundle.
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as { sources: string[] };
  const projectSources = sources.filter((source) => !source.includes('/node_modules/'));
  const developmentSources = projectSources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`the ${platform} bundle contains development code: ${developmentSources.join(', ')}`);
  }
  if (!projectSources.some((source) => source.endsWith(REQUIRED_SOURCE))) {
    throw new Error(`the ${platform} bundle does not contain ${REQUIRED_SOURCE}`);
  }
  const megabytes = (bytecode.length / 1e6).toFixed(1);
  console.log(
    `${platform}: ${megabytes} MB of Hermes bytecode, ${projectSources.length} project modules, no fake`,
  );
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'advent-bundles-'));
try {
  runExpo(
    APP_DIRECTORY,
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    RELEASE_VARIABLES,
  );
  const { fileMetadata } = JSON.parse(
    readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'),
  ) as ExportMetadata;
  for (const platform of PLATFORMS)
    checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
