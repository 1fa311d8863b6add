import {spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

let temporaryDirectory: string;

beforeEach(() => {
  temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'cli-test-'));
});
afterEach(() => rmSync(temporaryDirectory, {recursive: true}));

export function getTemporaryPath(fileName: string) {
  return path.join(temporaryDirectory, fileName);
}

export function runScript(scriptName: string, ...scriptArguments: string[]) {
  return spawnSync(
    'npm',
    ['run', '--silent', scriptName, '--', ...scriptArguments],
    {encoding: 'utf8'},
  );
}
