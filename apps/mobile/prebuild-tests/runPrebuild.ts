import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { APP_DIRECTORY, PROJECT_DIRECTORY, runProjectCommand } from './project';

const GENERATED_ENTRIES = ['.build', '.expo', 'android', 'dist', 'ios', 'node_modules'];

function removeProject() {
  rmSync(PROJECT_DIRECTORY, { recursive: true, force: true });
}

export default function runPrebuild() {
  removeProject();
  for (const entry of readdirSync(APP_DIRECTORY)) {
    if (GENERATED_ENTRIES.includes(entry)) continue;
    cpSync(join(APP_DIRECTORY, entry), join(PROJECT_DIRECTORY, entry), { recursive: true });
  }
  runProjectCommand('expo', ['prebuild', '--clean', '--no-install']);
  return removeProject;
}
