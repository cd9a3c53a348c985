import 'react-native-get-random-values';
import {API_URL} from '@env';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createPlatformServices} from './src/platform';
import {startRuntime} from './src/redux/Store/startRuntime';

const requiredPrefix = __DEV__ ? 'http' : 'https://';
if (!API_URL?.startsWith(requiredPrefix)) {
  throw new Error(
    `API_URL must start with ${requiredPrefix} when the bundle is built; it is ${API_URL}.`,
  );
}

const apiUrl = API_URL.replace(/\/$/, '');
const platformServices = createPlatformServices({apiUrl});
const runtime = startRuntime({apiUrl, platformServices});

const PhoneApp = () => <App runtime={runtime} />;

AppRegistry.registerComponent(appName, () => PhoneApp);
