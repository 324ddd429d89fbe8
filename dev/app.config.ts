// Expo transpiles only this file. tsx lets it import the root's TypeScript configuration.
import 'tsx/cjs';

export { default } from '../app.config';
