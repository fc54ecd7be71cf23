import type { BuildOptions } from 'esbuild';
import { REPOSITORY_ROOT } from './paths';

/** Inlines everything except the dependencies listed in functions/package.json. */
export const functionsBuildOptions = {
  absWorkingDir: REPOSITORY_ROOT,
  tsconfig: 'tsconfig.json',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'cjs',
  external: ['firebase-admin', 'firebase-functions'],
} satisfies BuildOptions;
