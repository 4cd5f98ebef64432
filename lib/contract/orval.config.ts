import { defineConfig } from 'orval';

export default defineConfig({
  contract: {
    input: './openapi.yaml',
    output: {
      // The tests generate into another file, to compare it with the committed one.
      target: process.env.CONTRACT_OUTPUT ?? './src/generated.ts',
      client: 'zod',
      override: {
        zod: {
          generateEachHttpStatus: true,
          // The request body is a file, whose schema would need the DOM's File class.
          generate: { body: false, header: false, param: false, query: false, response: true },
        },
      },
    },
  },
});
