export { expect } from '@playwright/test';

export { createChat, emitEvent, findChatId, sendMessage } from './chats';
export { runSql } from './database';
export { test } from './fixtures';
export { readSignInCode } from './mail';
export { addModelRule, getModelRequests } from './model';
export { captureScreen } from './screenshots';
export { createUser, generateEmail, signInDemoUser, type TestUser } from './users';
export { SMALL_PHONE_VIEWPORT, WIDE_VIEWPORT } from './viewports';
