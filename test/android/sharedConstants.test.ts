import {serviceStateSchema} from '@/models/ServiceState';
import {DEFAULT_SETTINGS} from '@/models/Settings';
import {STORAGE_ID, STORAGE_KEYS} from '@/models/storageKeys';

import {findCaptures, findMatches, readKotlin, readSource} from './sourceFiles';

/** The string literals of the first declaration that starts with `prefix`. */
function findModelLiterals(modelName: string, prefix: string): string[] {
  const [[declaration]] = findMatches(
    readSource(`src/models/${modelName}.ts`),
    new RegExp(`${prefix}([^;\\]]+)`, 'g'),
  );
  return findCaptures(declaration, /'(\w+)'/g);
}

/** The first constructor argument of each enum constant in `filePath`. */
function findKotlinEnumValues(filePath: string): string[] {
  return findCaptures(readKotlin(filePath), /^ {4}[A-Z_]+\("(\w+)"/gm);
}

describe('values that Kotlin and TypeScript exchange', () => {
  test('agrees on the commands', () => {
    expect(findKotlinEnumValues('overlay/StartRequest.kt')).toEqual(
      findModelLiterals('OverlayCommand', 'type ServiceCommand'),
    );
  });

  test('has an intent for each notification action', () => {
    const kotlinCommands = [
      ...findKotlinEnumValues('overlay/StartRequest.kt'),
      ...findCaptures(
        readKotlin('overlay/ServiceIntents.kt'),
        /STOP_COMMAND = "(\w+)"/g,
      ),
    ];

    expect(kotlinCommands).toEqual(
      expect.arrayContaining(findModelLiterals('NativeState', 'command:')),
    );
  });

  test('agrees on the stop reasons', () => {
    expect(findKotlinEnumValues('overlay/OverlayEvent.kt')).toEqual(
      findModelLiterals('ServiceState', 'stopReason:'),
    );
  });

  test('agrees on the notification priorities', () => {
    expect(
      findKotlinEnumValues('notification/NotificationChannels.kt'),
    ).toEqual(findModelLiterals('Settings', 'notifPriority:'));
  });

  test('agrees on the widget states', () => {
    expect(findKotlinEnumValues('widget/WidgetState.kt')).toEqual(
      findModelLiterals('NativeState', 'type WidgetState'),
    );
  });

  test('agrees on the system settings pages', () => {
    const source = readKotlin('permissions/SystemSettingsIntents.kt');

    expect(findCaptures(source, /"(\w+)" ->/g)).toEqual(
      findModelLiterals('Permission', 'type SystemSettingsPage'),
    );
  });
});

describe('React roots', () => {
  test.each([
    ['MainActivity.kt', 'App'],
    ['overlay/window/OverlayWindow.kt', 'OverlayRoot'],
  ])('registers the name that %s hosts for <%s>', (filePath, elementName) => {
    const [componentName] = findCaptures(
      readKotlin(filePath),
      /COMPONENT_NAME = "(\w+)"/g,
    );
    const registrations = findMatches(
      readSource('registerRoots.tsx'),
      /registerComponent\(\s*'(\w+)'.*?<(\w+)/gs,
    );

    expect(registrations).toContainEqual([componentName, elementName]);
  });
});

describe('records that Kotlin reads', () => {
  const source = readKotlin('StoredRecords.kt');

  test('opens the MMKV instance that TypeScript writes', () => {
    expect(source).toContain(`STORAGE_ID = "${STORAGE_ID}"`);
  });

  test.each(findMatches(source, /readField\("(\w+)", "(\w+)"\)/g))(
    'finds %s.%s in the stored records',
    (recordKey, fieldName) => {
      const records = {
        [STORAGE_KEYS.settings]: DEFAULT_SETTINGS,
        [STORAGE_KEYS.serviceState]: serviceStateSchema.parse({}),
      };

      expect(records).toHaveProperty([recordKey, fieldName]);
    },
  );

  test('compares with a status that TypeScript stores', () => {
    const [status] = findCaptures(source, /RUNNING_STATUS = "(\w+)"/g);

    expect(serviceStateSchema.parse({status}).status).toBe(status);
  });

  test('falls back to the default priority', () => {
    const constantName = DEFAULT_SETTINGS.notifPriority.toUpperCase();

    expect(source).toContain(
      `DEFAULT_PRIORITY = NotificationPriority.${constantName}`,
    );
  });
});
