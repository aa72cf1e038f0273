import { describe, expect, it } from 'vitest';

import { readProjectFile } from './project';

describe('Info.plist', () => {
  const infoPlist = readProjectFile('ios/Longarc/Info.plist');

  it('says why health data is read', () => {
    expect(infoPlist).toMatch(/NSHealthShareUsageDescription<\/key>\s*<string>Longarc reads/);
  });

  it.each(['NSHealthUpdateUsageDescription', 'NSFaceIDUsageDescription'])('has no %s', (key) => {
    expect(infoPlist).not.toContain(key);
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

  it('requests health permissions for reading only', () => {
    const accessModes = manifest.match(/(?<=android\.permission\.health\.)[A-Z]+/g);

    expect(new Set(accessModes)).toEqual(new Set(['READ']));
  });
});
