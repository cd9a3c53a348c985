import './preview/configureBrowser';
import {AppRegistry} from 'react-native';
import App from '../App';
import {createStandIns} from './standIns';

const rootTag = document.getElementById('root');
const platformServices = createStandIns();

const PreviewApp = () => (
  <App apiUrl={rootTag.dataset.apiUrl} platformServices={platformServices} />
);

AppRegistry.registerComponent('Preview', () => PreviewApp);
AppRegistry.runApplication('Preview', {rootTag});
