// Exports the iOS and Android release bundles and fails when one breaks a release constraint.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 5_000_000;
const EXPECTED_FONTS = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Ionicons',
  'Poppins_700Bold',
];
const DEVELOPMENT_SOURCE = /^\/(dev|test)\/|^\/(?!node_modules\/).*\.test\.js$/;

function exportBundles() {
  const args = [
    require.resolve('expo/bin/cli'),
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    '--source-maps',
    '--dump-assetmap',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ];
  execFileSync(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function readOutputJson(relativePath) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

/** An exported asset's file name is its content hash, which assetmap.json maps to its name. */
function listFontNames(assets) {
  const assetMap = Object.values(readOutputJson('assetmap.json'));
  return assets
    .filter(({ ext }) => ext === 'ttf' || ext === 'otf')
    .map(
      (asset) =>
        assetMap.find(({ fileHashes }) => fileHashes.includes(path.basename(asset.path))).name,
    )
    .sort();
}

function inspectBundle(platform) {
  const { bundle, assets } = readOutputJson('metadata.json').fileMetadata[platform];
  return {
    isBytecode: bundle.endsWith('.hbc'),
    byteCount: fs.statSync(path.join(OUTPUT_DIRECTORY, bundle)).size,
    sources: readOutputJson(`${bundle}.map`).sources,
    fontNames: listFontNames(assets),
  };
}

function listViolations({ isBytecode, byteCount, sources, fontNames }) {
  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `the bundle contains ${source}`);
  // DEVELOPMENT_SOURCE would match nothing if the format of source paths changed.
  if (!sources.includes('/index.js')) violations.push('the source map lacks /index.js');
  if (!isBytecode) violations.push('the bundle is not Hermes bytecode');
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`byteCount ${byteCount} exceeds MAX_BUNDLE_BYTES ${MAX_BUNDLE_BYTES}`);
  }
  if (fontNames.join() !== EXPECTED_FONTS.join()) {
    violations.push(`fontNames [${fontNames}] differ from EXPECTED_FONTS [${EXPECTED_FONTS}]`);
  }
  return violations;
}

exportBundles();
for (const platform of PLATFORMS) {
  const bundle = inspectBundle(platform);
  const megabytes = (bundle.byteCount / 1e6).toFixed(2);
  console.log(
    `${platform}: ${megabytes} MB, ${bundle.sources.length} modules, ${bundle.fontNames.length} fonts`,
  );
  for (const violation of listViolations(bundle)) {
    console.error(`${platform}: ${violation}`);
    process.exitCode = 1;
  }
}
