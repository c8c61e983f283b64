import { spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

test('--check fails if the bundle is stale', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'ferah-content-'));
  cpSync('content', directory, { recursive: true });
  writeFileSync(path.join(directory, 'version.yaml'), 'version: 999999');
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      '--import',
      'tsx',
      'tools/content/build.ts',
      '--check',
      '--directory',
      directory,
    ],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  expect(stderr).toContain('bundle.json: is stale');
  expect(status).toBe(1);
});
