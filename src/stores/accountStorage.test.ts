import AsyncStorage from '@react-native-async-storage/async-storage';

import { removeAccountStorage } from './accountStorage';
import { getDraftKey, useDraftStore, writeDraft } from './draftStore';
import { setPlayerNames, useHostModeStore } from './hostModeStore';

it('removes only the given account’s stored values', async () => {
  await AsyncStorage.setItem('emcee.queries.user-sam', '{}');
  await AsyncStorage.setItem('emcee.queries.user-noor', '{}');

  await removeAccountStorage('user-sam');

  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes('queries'))).toEqual(['emcee.queries.user-noor']);
});

it('removes only the given account’s drafts', async () => {
  writeDraft(getDraftKey('user-sam', 'chat'), { text: 'From Sam' });
  writeDraft(getDraftKey('user-noor', 'chat'), { text: 'From Noor' });

  await removeAccountStorage('user-sam');

  expect(Object.values(useDraftStore.getState().drafts)).toMatchObject([{ text: 'From Noor' }]);
});

it('removes the account’s host-mode players', async () => {
  setPlayerNames('user-sam', ['Grandma']);

  await removeAccountStorage('user-sam');

  expect(useHostModeStore.getState().accounts).toEqual({});
});
