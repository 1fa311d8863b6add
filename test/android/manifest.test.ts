import {
  findCaptures,
  KOTLIN_DIRECTORY,
  listFiles,
  MAIN_DIRECTORY,
  readKotlin,
  readSource,
} from './sourceFiles';

const COMPONENT_CLASS_PATTERN =
  /^package app\.porthole(\S*)$.*^class (\w+) :\s+(?:Application|ReactActivity|Service|BroadcastReceiver|AppWidgetProvider)\(/ms;

const manifest = readSource(`${MAIN_DIRECTORY}/AndroidManifest.xml`);

function findComponentClassNames(): string[] {
  return listFiles(KOTLIN_DIRECTORY, '.kt')
    .flatMap(filePath => {
      const match = COMPONENT_CLASS_PATTERN.exec(readSource(filePath));
      return match ? [`${match[1]}.${match[2]}`] : [];
    })
    .sort();
}

describe('AndroidManifest.xml', () => {
  test('declares exactly the component classes', () => {
    const declaredNames = findCaptures(
      manifest,
      /<(?:application|activity|service|receiver)\s+android:name="(.+?)"/g,
    );

    expect(declaredNames).toEqual(findComponentClassNames());
  });

  test('disables right-to-left layout, which would mirror the overlay', () => {
    expect(manifest).toContain('android:supportsRtl="false"');
  });

  test('keeps the service when the task is swiped away', () => {
    expect(manifest).toContain('android:stopWithTask="false"');
  });

  test('has the permission for each foreground service type in use', () => {
    const usedTypes = findCaptures(
      readKotlin('notification/ForegroundNotification.kt'),
      /FOREGROUND_SERVICE_TYPE_(\w+)/g,
    );

    expect(
      findCaptures(manifest, /permission\.FOREGROUND_SERVICE_(\w+)/g),
    ).toEqual(usedTypes);
  });
});
