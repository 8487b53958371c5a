import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

const PROJECT_ROOT = join(__dirname, '..');

function runExpoCommand(binaryName: string, commandArguments: string[]) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(`expo/bin/${binaryName}`), ...commandArguments, '--json'],
    { cwd: PROJECT_ROOT, encoding: 'utf8', env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(output);
}

const config = runExpoCommand('cli', ['config', '--type', 'introspect']);
const { ios, android } = config._internal.modResults;

describe('app configuration', () => {
  it('references only images that exist', () => {
    const imagePaths = JSON.stringify(config).match(/\.\/assets\/[^"]+/g);

    expect(imagePaths?.filter((path) => !existsSync(join(PROJECT_ROOT, path)))).toEqual([]);
  });
});

describe('iOS configuration', () => {
  it('explains when audio leaves the phone in the microphone prompt', () => {
    expect(ios.infoPlist.NSMicrophoneUsageDescription).toContain('only when you choose to use it');
  });

  it('declares no background mode', () => {
    expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  it('declares no unused permission', () => {
    const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network key and removes it from release builds.
    expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription', 'NSMicrophoneUsageDescription']);
  });

  it('declares no non-exempt encryption', () => {
    expect(ios.infoPlist.ITSAppUsesNonExemptEncryption).toBe(false);
  });

  it('follows the system theme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('disables the update service', () => {
    expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  });
});

describe('Android configuration', () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  it('declares no unused permission', () => {
    const permissions: { $: Record<string, string> }[] = manifest['uses-permission'];

    const requestedNames = permissions
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(requestedNames).toEqual([
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'android.permission.RECORD_AUDIO',
      'android.permission.MODIFY_AUDIO_SETTINGS',
    ]);
  });

  it('declares no background service', () => {
    expect(application).not.toHaveProperty('service');
  });

  it('disables cloud backup', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  it('declares the rules that disable device-to-device transfer', () => {
    expect(application.$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  it('lets AsyncStorage hold 5,000 maximum-length posts with ten versions each', () => {
    // Given a transcript, the current text and ten versions, at three bytes per character
    const postBytes = (20_000 + 11 * 3000) * 3;

    // When
    const { value: maxSizeMb } = android.gradleProperties.find(
      (property: { key: string }) => property.key === 'AsyncStorage_db_size_in_MB',
    );

    // Then
    expect(Number(maxSizeMb) * 1024 * 1024).toBeGreaterThan(5000 * postBytes);
  });
});

describe('autolinking', () => {
  it.each([
    ['apple', 'AppStoreBillingModule'],
    ['android', 'app.utterpost.storebilling.PlayBillingModule'],
  ])('finds the billing module for %s', (platform, className) => {
    const { modules } = runExpoCommand('autolinking', ['resolve', '--platform', platform]);

    expect(JSON.stringify(modules)).toContain(`"${className}"`);
  });
});
