import path from 'node:path';

import {
  findCaptures,
  findMatches,
  KOTLIN_DIRECTORY,
  listFiles,
  MAIN_DIRECTORY,
  readSources,
} from './sourceFiles';

const DEV_DIRECTORY = 'android/app/src/dev';
const XML_REFERENCE_PATTERN = /[">]@(\w+\/[\w.]+)/g;

/** Each resource that `sourceSets` define, as `type/name`. */
function findResources(sourceSets: string[]): string[] {
  const directories = sourceSets.map(sourceSet => `${sourceSet}/res`);
  const xml = directories
    .map(directory => readSources(directory, '.xml'))
    .join('\n');
  const fileResources = directories
    .flatMap(directory => listFiles(directory, '.xml'))
    .map(filePath => {
      const [type] = path.basename(path.dirname(filePath)).split('-');
      return `${type}/${path.basename(filePath, '.xml')}`;
    });
  // A value that exists only under a qualifier such as night crashes without it.
  const defaultValuesXml = directories
    .map(directory => readSources(`${directory}/values`, '.xml'))
    .join('\n');
  const valueResources = findMatches(
    defaultValuesXml,
    /<(\w+) name="([\w.]+)"/g,
  ).map(([type, name]) => `${type}/${name}`);
  const ids = findCaptures(xml, /@\+(id\/\w+)/g);
  return [...fileResources, ...valueResources, ...ids];
}

function findUnresolved(references: string[], sourceSets: string[]): string[] {
  const resources = findResources(sourceSets);
  return references.filter(reference => !resources.includes(reference));
}

describe('Android resources', () => {
  test('resolves each reference in Kotlin', () => {
    const references = findMatches(
      readSources(KOTLIN_DIRECTORY, '.kt'),
      /\bR\.(\w+)\.(\w+)/g,
    ).map(([type, name]) => `${type}/${name}`);

    expect(findUnresolved(references, [MAIN_DIRECTORY])).toEqual([]);
  });

  test.each([MAIN_DIRECTORY, DEV_DIRECTORY])(
    'resolves each reference in the XML of %s',
    sourceSet => {
      const xml = readSources(sourceSet, '.xml');
      const references = findCaptures(xml, XML_REFERENCE_PATTERN);

      expect(findUnresolved(references, [MAIN_DIRECTORY, sourceSet])).toEqual(
        [],
      );
    },
  );
});
