// Builds what needs no platform SDK: autolinking, codegen, and the release bundles as Hermes bytecode.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'build';
const HERMES_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_DIRECTORY}/hermesc`;

function runCommand(command: string): void {
  const [file, ...commandArguments] = command.split(' ');
  execFileSync(file, commandArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function assertNoDevelopmentCode(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  const developmentSources = sources.filter(
    source => source.includes('/dev/') && !source.includes('node_modules'),
  );
  if (developmentSources.length > 0) {
    throw new Error(
      `release bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
runCommand('react-native config');
for (const platform of ['ios', 'android']) {
  const outputPath = `${OUTPUT_DIRECTORY}/${platform}`;
  runCommand(
    `react-native codegen --platform ${platform} --outputPath ${outputPath}-codegen`,
  );
  runCommand(
    `react-native bundle --platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${outputPath}.js --sourcemap-output ${outputPath}.js.map`,
  );
  assertNoDevelopmentCode(`${outputPath}.js.map`);
  runCommand(
    `${HERMES_COMPILER} -w -O -emit-binary -out ${outputPath}.hbc ${outputPath}.js`,
  );
  console.log(`Built ${outputPath}.hbc`);
}
