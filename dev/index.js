import './preview/configureBrowser';
import {AppRegistry} from 'react-native';
import App from '../App';
import {startRuntime} from '../src/redux/Store/startRuntime';
import {createStandIns} from './standIns';

const rootTag = document.getElementById('root');
const runtime = startRuntime({
  apiUrl: rootTag.dataset.apiUrl,
  platformServices: createStandIns(),
});

const PreviewApp = () => <App runtime={runtime} />;

AppRegistry.registerComponent('Preview', () => PreviewApp);
AppRegistry.runApplication('Preview', {rootTag});
