// The polyfills come first: pbf and i18next read these globals on import.
import './src/polyfills';
import './global.css';

import {useEffect} from 'react';
import {AppRegistry} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {App} from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/native/createNativeServices';

const services = createNativeServices();

function Root() {
  useEffect(() => {
    BootSplash.hide({fade: true});
  }, []);
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
