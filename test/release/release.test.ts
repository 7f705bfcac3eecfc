import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { PORTS, PROJECT_ID } from '../../dev/environment';
import { exportApp, MAX_APP_BYTES, runReleaseTool } from '../../dev/scripts/releaseBuild';
import { DEMO_PASSWORD } from '../../dev/seed/logins';

const BUILD_TIMEOUT_MS = 20 * 60_000;

const EMULATOR_ADDRESSES = ['127.0.0.1', 'localhost'].flatMap((host) =>
  [PORTS.auth, PORTS.firestore, PORTS.functions, PORTS.smtp].map((port) => `${host}:${port}`),
);
const DEVELOPMENT_STRINGS = [
  DEMO_PASSWORD,
  'crosscourt.test',
  PROJECT_ID,
  'createFake',
  'createDemo',
  ...EMULATOR_ADDRESSES,
];

const outputDirectory = mkdtempSync(join(tmpdir(), 'crosscourt-release-'));

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function findDevelopmentStrings(bundlePath) {
  const bundle = readFileSync(bundlePath);
  return DEVELOPMENT_STRINGS.filter((text) => bundle.includes(text));
}

function findDevelopmentSources(bundlePath) {
  return readJson(`${bundlePath}.map`).sources.filter(
    (source) => !source.includes('node_modules') && /(^|\/)(dev|test|bench)\//.test(source),
  );
}

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundlePath, byteCount;

  beforeAll(() => {
    ({ bundlePath, byteCount } = exportApp(platform));
  }, BUILD_TIMEOUT_MS);

  it('contains no test login, fake or emulator address', () => {
    expect(findDevelopmentStrings(bundlePath)).toEqual([]);
  });

  it('is built from shipped sources only', () => {
    expect(findDevelopmentSources(bundlePath)).toEqual([]);
  });

  it('fits the size budget with its assets', () => {
    expect(byteCount).toBeLessThanOrEqual(MAX_APP_BYTES);
  });
});

describe('the app configuration', () => {
  let config;

  beforeAll(() => {
    config = JSON.parse(
      runReleaseTool('frontend', 'npx', 'expo', 'config', '--type', 'introspect', '--json'),
    );
  }, BUILD_TIMEOUT_MS);

  it('gives each iOS permission a purpose text of our own', () => {
    const purposes = Object.entries(config.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

    expect(Object.fromEntries(purposes)).toEqual({
      NSCalendarsUsageDescription: expect.stringMatching(/^Crosscourt /),
      NSCalendarsFullAccessUsageDescription: expect.stringMatching(/^Crosscourt /),
      NSHealthShareUsageDescription: expect.stringMatching(/^Crosscourt /),
      NSHealthUpdateUsageDescription: expect.stringMatching(/^Crosscourt /),
      NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Crosscourt /),
      NSPhotoLibraryUsageDescription: expect.stringMatching(/^Crosscourt /),
    });
  });

  it('declares only the Android permissions that the app uses', () => {
    const declarations = config._internal.modResults.android.manifest.manifest['uses-permission'].map(
      (element) => element.$,
    );
    const permissions = declarations
      .filter((attributes) => attributes['tools:node'] !== 'remove')
      .map((attributes) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'health.READ_ACTIVE_CALORIES_BURNED',
      'health.READ_DISTANCE',
      'health.READ_HEART_RATE',
      'health.READ_STEPS',
      'health.READ_TOTAL_CALORIES_BURNED',
    ]);
  });
});

describe('the backend bundle', () => {
  const bundlePath = 'backend/dist/index.js';

  beforeAll(() => void runReleaseTool('backend', 'npm', 'run', 'bundle'));

  it('contains no test login, fake or emulator address', () => {
    expect(findDevelopmentStrings(bundlePath)).toEqual([]);
  });

  it('is built from shipped sources only', () => {
    expect(findDevelopmentSources(bundlePath)).toEqual([]);
  });

  it(
    'installs and loads outside the workspace, with a cap on the instances of each function',
    () => {
      const packageDirectory = join(outputDirectory, 'backend');
      for (const entry of ['package.json', 'dist'])
        cpSync(join('backend', entry), join(packageDirectory, entry), { recursive: true });
      runReleaseTool(
        packageDirectory,
        'npm',
        'install',
        '--omit=dev',
        '--offline=false',
        '--prefer-offline',
        '--no-audit',
        '--loglevel=error',
      );

      const expression =
        'JSON.stringify(Object.entries(require(".")).map(([name, entry]) => [name, entry.__endpoint.maxInstances]))';
      const instanceCaps = Object.fromEntries(
        JSON.parse(runReleaseTool(packageDirectory, 'node', '--print', expression)),
      );

      expect(instanceCaps).toEqual({
        askCoach: 10,
        link: 10,
        photo: 10,
        processDeadlines: 10,
        requestSignInCode: 10,
        runCommand: 10,
        verifySignInCode: 10,
      });
    },
    BUILD_TIMEOUT_MS,
  );
});
