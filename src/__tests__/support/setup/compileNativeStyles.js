const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { deflateSync } = require('node:zlib');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

async function compilePlatformStyles(platform) {
  const { stdout: css } = await promisify(execFile)(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: {
        ...process.env,
        NATIVEWIND_OS: platform,
        BROWSERSLIST: 'last 1 version',
        BROWSERSLIST_ENV: 'native',
      },
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  // Jest's workers inherit the environment. Linux limits one variable to 128 kB, Windows to 32 kB.
  process.env[`NATIVE_STYLES_${platform}`] = deflateSync(JSON.stringify(styles)).toString('base64');
}

/** Runs the same Tailwind and CSS-to-native compilers as Metro, once for each platform. */
module.exports = async function compileNativeStyles() {
  await Promise.all(['ios', 'android'].map(compilePlatformStyles));
};
