import {startDevServer} from './start-dev-server';

console.log(`Vanside's dev server is at ${await startDevServer()}`);
