import { removeHostModeAccount, setPlayerNames, useHostModeStore } from './hostModeStore';

it('removes the data of one account and keeps that of another', () => {
  setPlayerNames('user-sam', ['Ann']);
  setPlayerNames('user-noor', ['Bo']);

  removeHostModeAccount('user-sam');

  expect(Object.keys(useHostModeStore.getState().accounts)).toEqual(['user-noor']);
});
