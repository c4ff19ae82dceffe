import {mountApp} from './mount-app';

mountApp(new URLSearchParams(location.search).get('name') ?? 'driver');
