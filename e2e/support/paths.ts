import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const WEB_EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, '.local/web-export');
export const SERVER_LOG_PATH = path.join(ROOT_DIRECTORY, '.local/end-to-end-server.log');
