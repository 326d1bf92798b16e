// Builds dist/: the server's command, and the browser app that it serves.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { build } from 'vite';

/** The licences of the libraries that a bundle holds. */
const license = { fileName: 'licenses.md' };

await build({
  configFile: false,
  logLevel: 'warn',
  ssr: {
    noExternal: true,
    // The package's own dependencies, which hold native code or data, stay outside.
    external: Object.keys(
      JSON.parse(readFileSync('package.json')).dependencies,
    ),
  },
  build: {
    ssr: 'server/src/cli.ts',
    target: 'node20',
    license,
    rolldownOptions: {
      output: { entryFileNames: 'cli.mjs', codeSplitting: false },
    },
  },
});

await build({
  configFile: 'app/vite.config.mts',
  logLevel: 'warn',
  build: { license },
});

// The server sends these in place of the originals.
for (const name of readdirSync('dist/web/assets')) {
  const path = `dist/web/assets/${name}`;
  writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
}
