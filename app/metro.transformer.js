const { readFileSync } = require('node:fs');
const path = require('node:path');
const upstream = require('@expo/metro-config/babel-transformer');

const ZOD_PARTS = path.join(path.dirname(require.resolve('@pindocket/contract')), 'zod.ts');
const LOCK_FILE = require.resolve('../package-lock.json');

async function treeShaken(input) {
  const { build } = await import('rolldown');
  // What stays is left as written, since Hermes has miscompiled the output of minifiers.
  const { output } = await build({
    input,
    write: false,
    platform: 'neutral',
    output: { minify: false },
  });
  return output[0].code;
}

/** Metro takes a library whole, and over half of zod is locales and tools that the app never calls. */
exports.transform = async (file) => {
  const isZodParts = path.resolve(file.options.projectRoot, file.filename) === ZOD_PARTS;
  return upstream.transform(isZodParts ? { ...file, src: await treeShaken(ZOD_PARTS) } : file);
};

// Metro would not otherwise notice that a new release of zod changes that file.
exports.getCacheKey = (options) => upstream.getCacheKey(options) + readFileSync(LOCK_FILE, 'utf8');
