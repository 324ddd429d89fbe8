import { registerRootComponent } from 'expo';

import { App } from '../src/App';
import { developmentServices } from './developmentServices';
import { TestLogins } from './TestLogins';

function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start the app with `npm run dev`.');
}

function DevelopmentApp() {
  return (
    <App
      apiUrl={getApiUrl()}
      services={developmentServices}
      renderSignInExtras={() => <TestLogins />}
    />
  );
}

registerRootComponent(DevelopmentApp);
