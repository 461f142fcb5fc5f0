import { availableParallelism } from 'node:os';
import swc from 'unplugin-swc';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  plugins: [swc.vite()],
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/build.ts',
    // More would use up the 100 connections that PostgreSQL allows by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
