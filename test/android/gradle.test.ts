import path from 'node:path';

import {findCaptures, listFiles, readSource} from './sourceFiles';

function findMmkvArtifacts(buildFilePath: string): string[] {
  return findCaptures(readSource(buildFilePath), /"([\w.]+:mmkv:[\w.]+)"/g);
}

describe('Gradle build', () => {
  test('uses the MMKV artifact and version of react-native-mmkv', () => {
    expect(findMmkvArtifacts('android/app/build.gradle')).toEqual(
      findMmkvArtifacts('node_modules/react-native-mmkv/android/build.gradle'),
    );
  });

  test('copies fonts that exist', () => {
    const source = readSource('android/app/fonts.gradle');
    const [directory] = findCaptures(source, /(node_modules\/.+?)"/g);
    const fileNames = listFiles(directory, '.otf').map(filePath =>
      path.relative(directory, filePath),
    );

    expect(fileNames).toEqual(
      expect.arrayContaining(findCaptures(source, /include "(.+?)"/g)),
    );
  });
});
