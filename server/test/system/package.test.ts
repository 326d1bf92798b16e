import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { expect, test } from 'vitest';

import { addRace, ok, request, signUp } from '../club';
import { scratchDatabase, scratchDirectory, startProcess } from '../process';

/** The package as npm installs it, with its dependencies linked so that nothing is compiled. */
function unpack() {
  const directory = scratchDirectory();
  const [{ filename }] = JSON.parse(
    execFileSync('npm', [
      'pack',
      '--json',
      '--ignore-scripts',
      `--pack-destination=${directory}`,
    ]),
  );
  execFileSync('tar', ['-xzf', filename], { cwd: directory });
  const root = join(directory, 'package');
  const manifest = JSON.parse(readFileSync(join(root, 'package.json')));
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(directory, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(resolve('node_modules', name), link);
  }
  return { root, command: join(root, manifest.bin['running-club']) };
}

test('outside the checkout, the package serves the API and the browser app, and carries its licences', async () => {
  const { root, command } = unpack();
  for (const kind of ['sqlite', 'postgres']) {
    const env = await scratchDatabase(kind);
    const server = await startProcess(env, [], [process.execPath, command]);
    expect((await addRace(await signUp(server))).isPr).toBe(true);

    const page = await ok(request(server, 'GET', '/'));
    const [, script] = /<script[^>]* src="([^"]+)"/.exec(page);
    expect(await ok(request(server, 'GET', script))).toContain('No races yet');
  }

  const textOf = path => readFileSync(join(root, path), 'utf8');
  expect(textOf('dist/licenses.md')).toContain('## fastify');
  expect(textOf('dist/web/licenses.md')).toContain('## react-native-web');
  expect(textOf('app/src/assets/fonts/Rubik-OFL.txt')).toContain('Open Font');
});
