import 'react-native-get-random-values';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createPlatformServices} from './src/platform';

if (!API_URL) {
  throw new Error('API_URL must be set when the JavaScript bundle is built.');
}

const apiUrl = API_URL.replace(/\/$/, '');
const platformServices = createPlatformServices({apiUrl});

const PhoneApp = () => (
  <App apiUrl={apiUrl} platformServices={platformServices} />
);

AppRegistry.registerComponent(appName, () => PhoneApp);
