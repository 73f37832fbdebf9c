import path from 'node:path';

export const DEV_DIRECTORY = __dirname;
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
/** Build products and screenshots; ignored by Git. */
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'output');
