// Builds dist/: the server's command, and the browser app that it serves.
import * as esbuild from 'esbuild';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import * as vite from 'vite';

await esbuild.build({
  entryPoints: ['server/src/cli.ts'],
  outfile: 'dist/cli.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // The package's own dependencies, which hold native code or data, stay outside.
  external: Object.keys(JSON.parse(readFileSync('package.json')).dependencies),
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
});

await vite.build({ configFile: 'app/vite.config.mts', logLevel: 'warn' });

// The server sends these in place of the originals.
for (const name of readdirSync('dist/web/assets')) {
  const path = `dist/web/assets/${name}`;
  writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
}
