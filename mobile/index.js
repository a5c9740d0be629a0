import './src/device/polyfills';
// Loaded up front because Android starts the bundle without a screen to deliver an alert's events.
import './src/device/notifications';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';

AppRegistry.registerComponent(name, () => App);
