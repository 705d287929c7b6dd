const { inflateSync } = require('node:zlib');
const { Platform } = require('react-native');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
require('react-native-reanimated').setUpTests();

// NativeWind skips component registration when NODE_ENV is "test".
require('react-native-css-interop/dist/runtime/components');
const { warnings } = require('react-native-css-interop/dist/runtime/native/globals');
const { injectData } = require('react-native-css-interop/dist/runtime/native/styles');

const compressedStyles = Buffer.from(process.env[`NATIVE_STYLES_${Platform.OS}`], 'base64');
const compiledStyles = JSON.parse(inflateSync(compressedStyles).toString());
injectData(compiledStyles);

const reportedClassNames = new Set(['']);

/** A vendor-prefixed copy of a property is dropped without effect: `gap-x-3` still sets its gap. */
function hasBrowserOnlyStyle(className) {
  return warnings.get(className)?.some(({ property }) => !/^-(webkit|moz)-/.test(property));
}

/** Returns the rendered classes that are misspelled or that work only in a browser. */
function findUnsupportedClassNames() {
  return [...global.__css_interop.styles.keys()].filter(
    className =>
      !reportedClassNames.has(className) &&
      (hasBrowserOnlyStyle(className) || !compiledStyles.rules?.[className]),
  );
}

// Testing Library's own hook yields before it unmounts, so pending file work or a timer would update
// the app outside act(). This hook is registered first.
afterEach(() => require('@testing-library/react-native/pure').cleanup());

afterEach(() => {
  const classNames = findUnsupportedClassNames();
  classNames.forEach(className => reportedClassNames.add(className));
  if (classNames.length > 0) {
    throw new Error(`Classes without a native style on ${Platform.OS}: ${classNames.join(', ')}`);
  }
});
