import {registerRootComponent} from 'expo';
import {createElement} from 'react';
import type {AppServices} from '@services/AppServices';
import {deviceFileSharing} from '@services/fileSharing/deviceFileSharing';
import {openDeviceStore} from '@store/openDeviceStore';
import {App} from './src/App';

const services: AppServices = {
  fileSharing: deviceFileSharing,
};
const store = openDeviceStore();

registerRootComponent(() => createElement(App, {services, store}));
