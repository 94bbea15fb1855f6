import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions');
export const LOG_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/firebase');
export const LOG_PATH = path.join(LOG_DIRECTORY, 'emulators.log');
