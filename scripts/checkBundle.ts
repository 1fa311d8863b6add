import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

import {runCommand} from './runCommand';

const BUNDLE_PATH = 'build/bundle/index.android.bundle';
const SOURCE_MAP_PATH = `${BUNDLE_PATH}.map`;
const BYTECODE_PATH = `${BUNDLE_PATH}.hbc`;
const MAX_BYTECODE_BYTES = 2_600_000;

const HERMESC_PATHS: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Uses the options of Gradle's release bundle task. */
function buildBytecode(): void {
  mkdirSync(path.dirname(BUNDLE_PATH), {recursive: true});
  execFileSync(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--platform=android',
    '--dev=false',
    '--minify=false',
    '--entry-file=index.ts',
    `--bundle-output=${BUNDLE_PATH}`,
    `--sourcemap-output=${SOURCE_MAP_PATH}`,
  ]);
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      '-w',
      '-O',
      '-emit-binary',
      '-output-source-map',
      `-out=${BYTECODE_PATH}`,
      BUNDLE_PATH,
    ],
  );
}

function checkSources(): void {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(SOURCE_MAP_PATH, 'utf8'),
  );
  const sources = sourceMap.sources.map(source => path.relative('.', source));
  if (!sources.includes('index.ts')) {
    throw new Error(`${SOURCE_MAP_PATH} does not list index.ts.`);
  }
  const devSources = sources.filter(source =>
    /^(dev|test|scripts)[\\/]/.test(source),
  );
  if (devSources.length > 0) {
    throw new Error(`The production bundle contains ${devSources.join(', ')}.`);
  }
  console.log(
    `Bundle: ${sources.length} modules, none from dev/, test/ or scripts/.`,
  );
}

function checkSize(): void {
  const {size} = statSync(BYTECODE_PATH);
  const report = `Hermes bytecode: ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}.`;
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(report);
  }
  console.log(report);
}

runCommand(() => {
  buildBytecode();
  checkSources();
  checkSize();
});
