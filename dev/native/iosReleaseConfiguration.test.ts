import {spawnSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {readText} from './projectFiles';

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(join(tmpdir(), 'release-'));
  mkdirSync(join(projectDirectory, 'ios'));
});

afterEach(() => rmSync(projectDirectory, {recursive: true}));

const writeEnvFile = text =>
  writeFileSync(join(projectDirectory, '.env'), text);

const runCheck = configuration =>
  spawnSync('ios/scripts/check-release-configuration.sh', {
    encoding: 'utf8',
    env: {CONFIGURATION: configuration, SRCROOT: join(projectDirectory, 'ios')},
  });

test('a debug build needs no .env', () => {
  expect(runCheck('Debug').status).toBe(0);
});

test('a release build accepts a copy of .env.example', () => {
  writeEnvFile(readText('.env.example'));

  expect(runCheck('Release').status).toBe(0);
});

test('a release build fails without .env', () => {
  expect(runCheck('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('API_URL'),
  });
});

test('a release build refuses a cleartext API_URL', () => {
  writeEnvFile('API_URL=http://api.vetiver.example\n');

  expect(runCheck('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('https://'),
  });
});

test('a release build refuses to embed another variable', () => {
  writeEnvFile('API_URL=https://api.vetiver.example\nSECRET_KEY=secret\n');

  expect(runCheck('Release')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('only API_URL'),
  });
});
