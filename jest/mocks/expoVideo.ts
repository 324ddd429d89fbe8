import { createListenerMock } from './common';

const player = { play: jest.fn(), pause: jest.fn(), addListener: createListenerMock() };

export const useVideoPlayer = jest.fn(() => player);
export const VideoView = 'VideoView';
