module.exports = {
  eavemark: {
    input: './server/openapi.json',
    output: {
      target: './src/shared/api/generated/client.ts',
      client: 'axios-functions',
      formatter: 'prettier',
      urlEncodeParameters: true,
      override: {
        mutator: { path: './src/shared/api/httpClient.ts', name: 'sendRequest' },
      },
    },
  },
};
