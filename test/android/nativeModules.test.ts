import path from 'node:path';

import type {NativeModuleSchema} from '@react-native/codegen/lib/CodegenSchema';
import {TypeScriptParser} from '@react-native/codegen/lib/parsers/typescript/parser';

import {
  findCaptures,
  findMatches,
  KOTLIN_DIRECTORY,
  listFiles,
  readKotlin,
  readSource,
  readSources,
} from './sourceFiles';

interface TypeAnnotation {
  type: string;
  /** The wrapped type of a nullable. */
  typeAnnotation?: TypeAnnotation;
  params?: readonly Member[];
  returnTypeAnnotation?: TypeAnnotation;
}

interface Member {
  name: string;
  typeAnnotation: TypeAnnotation;
}

const PARAMETER_TYPES: Record<string, string> = {
  BooleanTypeAnnotation: 'Boolean',
  NumberTypeAnnotation: 'Double',
  StringTypeAnnotation: 'String',
  TypeAliasTypeAnnotation: 'ReadableMap',
};

const RETURN_TYPES: Record<string, string> = {
  ...PARAMETER_TYPES,
  TypeAliasTypeAnnotation: 'WritableMap',
};

/** The suffix of the Kotlin function that reads or writes a payload field. */
const ACCESSOR_SUFFIXES: Record<string, string> = {
  ...PARAMETER_TYPES,
  ArrayTypeAnnotation: 'MapList',
  TypeAliasTypeAnnotation: 'Map',
};

const kotlinSource = readSources(KOTLIN_DIRECTORY, '.kt');

function parseSpec(filePath: string): NativeModuleSchema {
  const {modules} = new TypeScriptParser().parseString(
    readSource(filePath),
    filePath,
  );
  return modules[path.basename(filePath, '.ts')] as NativeModuleSchema;
}

function formatKotlinSignature({name, typeAnnotation}: Member): string {
  const {params = [], returnTypeAnnotation} = typeAnnotation;
  const returnType = returnTypeAnnotation?.type ?? 'VoidTypeAnnotation';
  const parameters = params.map(
    param => `${param.name}: ${PARAMETER_TYPES[param.typeAnnotation.type]}`,
  );
  if (returnType === 'PromiseTypeAnnotation') {
    parameters.push('promise: Promise');
  }
  const suffix =
    returnType in RETURN_TYPES ? `: ${RETURN_TYPES[returnType]}` : '';
  return `${name}(${parameters.join(', ')})${suffix}`;
}

function getAccessorSuffix({type, typeAnnotation}: TypeAnnotation): string {
  return typeAnnotation
    ? `Nullable${getAccessorSuffix(typeAnnotation)}`
    : ACCESSOR_SUFFIXES[type];
}

/** Reads `fun Payload.toWritableMap` or `fun ReadableMap.toPayload`. */
function findKotlinFields(payloadName: string): string[] {
  const [converterBody] = findCaptures(
    kotlinSource,
    new RegExp(
      `fun (?:${payloadName}\\.toWritableMap|ReadableMap\\.to${payloadName})\\(\\)(.*?)^[)}]`,
      'gms',
    ),
  );
  return findMatches(converterBody, /\b(?:put|get|require)(\w+)\("(\w+)"/g).map(
    ([accessorSuffix, fieldName]) => `${fieldName}: ${accessorSuffix}`,
  );
}

describe.each(listFiles('specs', '.ts').map(parseSpec))(
  '$moduleName',
  ({moduleName, spec, aliasMap}) => {
    const className = `${moduleName}Module`;
    const specClassName = `Native${moduleName}Spec`;
    const moduleSource = readSources(KOTLIN_DIRECTORY, `${className}.kt`);

    test('extends its generated spec', () => {
      expect(moduleSource).toContain(`${specClassName}(context)`);
    });

    test('is registered under the name that TypeScript requests', () => {
      expect(readKotlin('MainApplication.kt')).toContain(
        `SingleModulePackage(${specClassName}.NAME, ::${className})`,
      );
    });

    test('overrides each method with the generated signature', () => {
      const expectedSignatures = spec.methods.map(formatKotlinSignature);

      expect(
        findCaptures(moduleSource, /override fun (\w+\(.*?\)(?:: \w+)?)/g),
      ).toEqual([...expectedSignatures, 'invalidate()'].sort());
    });

    test('emits each event', () => {
      const emittedNames = findCaptures(moduleSource, /\bemitOn(\w+)\(/g);

      expect(emittedNames.map(name => `on${name}`)).toEqual(
        spec.eventEmitters.map(({name}) => name).sort(),
      );
    });

    test.each(Object.keys(aliasMap))(
      'converts each field of %s',
      payloadName => {
        const expectedFields = aliasMap[payloadName].properties.map(
          field => `${field.name}: ${getAccessorSuffix(field.typeAnnotation)}`,
        );

        expect(findKotlinFields(payloadName)).toEqual(expectedFields);
      },
    );
  },
);
