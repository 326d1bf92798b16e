// Makes both release bundles as a phone build would, and holds them to a size.
import { execFileSync } from 'node:child_process';
import { mkdirSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MAX_BYTECODE_BYTES = 6_000_000;
const HERMES_BUILDS = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

const app = fileURLToPath(new URL('..', import.meta.url));
const output = path.join(app, 'build');
const packageFolder = name =>
  path.dirname(createRequire(import.meta.url).resolve(`${name}/package.json`));

const cli = path.join(packageFolder('react-native'), 'cli.js');
const hermesc = path.join(
  packageFolder('hermes-compiler'),
  'hermesc',
  HERMES_BUILDS[process.platform],
  'hermesc',
);

const run = (command, args) =>
  execFileSync(command, args, {
    cwd: app,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function bytecodeSize(platform) {
  const script = path.join(output, `${platform}.js`);
  const bytecode = path.join(output, `${platform}.hbc`);
  run(process.execPath, [
    cli,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--assets-dest=${path.join(output, platform)}`,
    `--sourcemap-output=${script}.map`,
  ]);
  // The flags of React Native's Gradle plugin.
  run(hermesc, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-out',
    bytecode,
    script,
  ]);
  return statSync(bytecode).size;
}

mkdirSync(output, { recursive: true });
for (const platform of ['android', 'ios']) {
  const size = bytecodeSize(platform);
  console.log(
    `${platform}: ${size.toLocaleString('en')} bytes of Hermes bytecode`,
  );
  if (size > MAX_BYTECODE_BYTES) {
    console.error(
      `That is over the limit of ${MAX_BYTECODE_BYTES.toLocaleString('en')}.`,
    );
    process.exitCode = 1;
  }
}
