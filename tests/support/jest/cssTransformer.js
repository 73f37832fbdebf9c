const { execFileSync } = require('node:child_process');
const { createHash } = require('node:crypto');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

function compileStylesheet(filePath, platform) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '-i', filePath],
    {
      env: { ...process.env, NATIVEWIND_OS: platform },
      stdio: 'pipe',
    },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
  return `require('react-native-css-interop').StyleSheet.registerCompiled(${JSON.stringify(styles)});`;
}

/** Compiles global.css as Metro does, so that `className` resolves to native styles in Jest. */
exports.createTransformer = ({ platform }) => {
  let code;
  const getCode = (filePath) => (code ??= compileStylesheet(filePath, platform));
  return {
    getCacheKey: (_source, filePath) =>
      createHash('sha256').update(getCode(filePath)).digest('hex'),
    process: (_source, filePath) => ({ code: getCode(filePath) }),
  };
};
