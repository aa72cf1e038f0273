import { describe, expect, it } from 'vitest';

import { readProjectFile } from './project';

describe('Info.plist', () => {
  const infoPlist = readProjectFile('ios/Longarc/Info.plist');

  it('says why health data is read', () => {
    expect(infoPlist).toMatch(/NSHealthShareUsageDescription<\/key>\s*<string>Longarc reads/);
  });

  it('has the health update description that App Store Connect requires', () => {
    expect(infoPlist).toMatch(/NSHealthUpdateUsageDescription<\/key>\s*<string>.*never writes/);
  });

  it('does not ask for Face ID', () => {
    expect(infoPlist).not.toContain('NSFaceIDUsageDescription');
  });

  it('requires HTTPS outside the local network', () => {
    expect(infoPlist).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false/);
  });
});

describe('PrivacyInfo.xcprivacy', () => {
  const privacyManifest = readProjectFile('ios/Longarc/PrivacyInfo.xcprivacy');

  it('declares no tracking', () => {
    expect(privacyManifest).toMatch(/NSPrivacyTracking<\/key>\s*<false/);
  });

  it('declares the collection of health data', () => {
    expect(privacyManifest).toContain('<string>NSPrivacyCollectedDataTypeHealth</string>');
  });
});

describe('AndroidManifest.xml', () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');

  it('opens longarc:// links', () => {
    expect(manifest).toContain('<data android:scheme="longarc"/>');
  });

  it('keeps the local store out of backups', () => {
    expect(manifest).toContain('android:allowBackup="false"');
  });

  it.each(['SYSTEM_ALERT_WINDOW', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s',
    (permission) => {
      expect(manifest).toContain(`android.permission.${permission}" tools:node="remove"`);
    },
  );

  it('requests health permissions for reading only', () => {
    const accessModes = manifest.match(/(?<=android\.permission\.health\.)[A-Z]+/g);

    expect(new Set(accessModes)).toEqual(new Set(['READ']));
  });
});
