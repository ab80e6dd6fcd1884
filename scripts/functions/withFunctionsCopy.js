import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Local settings, and the files that firebase.json leaves out of a deploy. */
const EXCLUDED_NAME = /^(node_modules|\.env.*|\.secret\.local|.*\.test\.js|.*\.log)$/;

/**
 * Calls `run(directory)` on a temporary copy of functions/. The copy is outside the repository, so
 * neither npm nor Node finds the workspace's packages.
 */
export const withFunctionsCopy = run => {
  const directory = mkdtempSync(path.join(tmpdir(), 'kushal-functions-'));
  try {
    cpSync('functions', directory, {
      recursive: true,
      filter: source => !EXCLUDED_NAME.test(path.basename(source)),
    });
    return run(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
};
