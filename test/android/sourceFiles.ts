import fs from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

export const MAIN_DIRECTORY = 'android/app/src/main';
export const KOTLIN_DIRECTORY = `${MAIN_DIRECTORY}/java/app/porthole`;

/** `filePath` is relative to the project directory. */
export function readSource(filePath: string): string {
  return fs.readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

/** `filePath` is relative to the `app.porthole` package. */
export function readKotlin(filePath: string): string {
  return readSource(`${KOTLIN_DIRECTORY}/${filePath}`);
}

export function listFiles(directory: string, extension: string): string[] {
  return fs
    .readdirSync(path.join(PROJECT_DIRECTORY, directory), {
      encoding: 'utf8',
      recursive: true,
    })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.join(directory, filePath));
}

export function readSources(directory: string, extension: string): string {
  return listFiles(directory, extension).map(readSource).join('\n');
}

/** Throws without a match, so that an outdated `pattern` cannot pass a test. */
export function findMatches(source: string, pattern: RegExp): string[][] {
  const matches = [...source.matchAll(pattern)];
  if (matches.length === 0) {
    throw new Error(`Pattern ${pattern} has no match`);
  }
  return matches.map(match => match.slice(1));
}

/** The distinct values of the first capture group, sorted. */
export function findCaptures(source: string, pattern: RegExp): string[] {
  const captures = findMatches(source, pattern).map(([capture]) => capture);
  return [...new Set(captures)].sort();
}
