// Usage: npm run companion:build
import { buildSync } from 'esbuild';

export const COMPANION_BUNDLE_PATH = 'build/companion/companion.js';

/** Bundles the Mac app's core as one script, for a JSContext that has no modules and no browser or Node globals. */
export function buildCompanion(): void {
  buildSync({
    entryPoints: ['src/companion/index.ts'],
    outfile: COMPANION_BUNDLE_PATH,
    bundle: true,
    format: 'iife',
    globalName: 'BatnapCompanion',
    platform: 'neutral',
    mainFields: ['module', 'main'],
    // The JavaScriptCore of macOS 15.
    target: 'safari18',
    minify: true,
    keepNames: true,
    define: { 'process.env.NODE_ENV': '"production"' },
  });
}

if (require.main === module) {
  buildCompanion();
  console.log(`Wrote ${COMPANION_BUNDLE_PATH}`);
}
