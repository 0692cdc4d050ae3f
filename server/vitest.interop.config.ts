import {defineConfig} from 'vitest/config';
import baseConfig from './vitest.config.ts';

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ['test/interop/**/*.test.ts'],
    exclude: [],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
