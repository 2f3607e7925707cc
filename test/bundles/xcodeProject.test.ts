import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_ROOT, runInApp } from '@pindocket/dev/tools';
import { afterAll, expect, test } from 'vitest';

// In a copy, since prebuild would write over a developer's own Xcode project.
const copy = await mkdtemp(join(tmpdir(), 'pindocket-xcode-'));
afterAll(() => rm(copy, { recursive: true }));

for (const part of ['package.json', 'app.config.ts', 'assets', 'plugins'])
  await cp(join(PROJECT_ROOT, 'app', part), join(copy, part), { recursive: true });
const libraries = join(PROJECT_ROOT, 'node_modules');
await symlink(libraries, join(copy, 'node_modules'));
const template = join(libraries, 'expo/template.tgz');
await runInApp('expo', ['prebuild', copy, '-p', 'ios', '--no-install', '--template', template]);

test('an iOS release writes its source map apart, so it ships the bytecode that is measured', async () => {
  const project = await readFile(join(copy, 'ios/Pindocket.xcodeproj/project.pbxproj'), 'utf8');
  expect(project).toMatch(/SOURCEMAP_FILE = "\$\(SRCROOT\)\/[^}]+\};\s+name = Release;/);
});
