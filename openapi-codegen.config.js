/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.yaml',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  filterEndpoints: (_name, {path}) => !path.startsWith('/partner/'),
  encodePathParams: true,
  flattenArg: true,
  hooks: true,
  mergeReadWriteOnly: true,
  prettierConfigFile: './.prettierrc.js',
  // A route's tag is its first path segment. Queries provide it and mutations invalidate it.
  tag: true,
  useUnknown: true,
};
