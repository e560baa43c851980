const { writeFile } = require('node:fs/promises');
const { generateEndpoints } = require('@rtk-query/codegen-openapi');
const prettier = require('prettier');
const document = require('../server/openapi.json');

// The endpoint generator omits SocketEvents and InputLimits, because no path refers to them.
const standaloneSchemaNames = [
  'InputLimits',
  'SocketEvents',
  'PushData',
  'DeviceState',
  'CapabilityValue',
  'EventType',
  'Weather',
];

async function writeGeneratedFile(filepath, source) {
  const header =
    '// Generated from server/openapi.json by `npm run generate:api`.\n';
  const options = await prettier.resolveConfig(filepath);
  await writeFile(
    filepath,
    await prettier.format(header + source, { ...options, filepath }),
  );
}

async function generateStandaloneSchemas() {
  const { default: generateTypes, astToString } =
    await import('openapi-typescript');
  const schemas = Object.fromEntries(
    standaloneSchemaNames.map(name => [
      name,
      document.components.schemas[name],
    ]),
  );
  const options = { rootTypes: true, rootTypesNoSchemaPrefix: true };
  return astToString(
    await generateTypes(
      { ...document, paths: {}, components: { schemas } },
      options,
    ),
  );
}

async function main() {
  const endpointSource = await generateEndpoints({
    schemaFile: 'server/openapi.json',
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'generatedApi',
  });
  await writeGeneratedFile('src/api/generatedApi.ts', endpointSource);
  await writeGeneratedFile(
    'src/api/generatedSchemas.ts',
    await generateStandaloneSchemas(),
  );
}

main();
