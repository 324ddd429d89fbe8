import { File } from 'expo-file-system';

import { saveRemoteFile } from './localFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: Object.assign(jest.fn(), { downloadFileAsync: async () => ({ uri: 'file:///saved' }) }),
}));

it('replaces the characters of a file name that Android rejects in a URI', async () => {
  await saveRemoteFile('https://emcee.test/file', 'Menu [v2]^.pdf', 'application/pdf');

  expect(File).toHaveBeenCalledWith('cache', 'Menu _v2__.pdf');
});
