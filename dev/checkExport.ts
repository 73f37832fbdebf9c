// `npm run check:export`: both phone bundles compile for Hermes and hold no development code.
import { exportNativeBundle } from './nativeExport';

const DEVELOPMENT_SOURCE_PATTERN = /^\/?(dev|tests|bench)\/|\/react-native-web\//;
const ENTRY_SOURCE_PATTERN = /^\/?src\/shell\/registerApp\.tsx$/;

async function checkExport(): Promise<void> {
  for (const platform of ['ios', 'android'] as const) {
    const { sources, bytecodeSizeBytes } = await exportNativeBundle(platform);
    if (!sources.some((source) => ENTRY_SOURCE_PATTERN.test(source))) {
      throw new Error(`The ${platform} source map does not list paths relative to the project`);
    }
    const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
    if (developmentSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${developmentSources.join(', ')}`);
    }
    console.log(
      `${platform}: ${sources.length} modules, ${bytecodeSizeBytes} bytes of bytecode, no development code`,
    );
  }
}

void checkExport();
