module.exports = {
  portico: {
    input: {target: './server/openapi.json', validation: false},
    output: {
      target: './src/api/generated/index.ts',
      client: 'axios-functions',
      override: {
        header: () => ['Generated from server/openapi.json by `npm run generate:api`. Do not edit.'],
        mutator: {path: './src/api/client.ts', name: 'sendRequest'},
      },
    },
  },
};
