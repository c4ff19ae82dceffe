import {startPreview} from './preview/serve';
import {startDevServer} from './server/start-dev-server';

const serverUrl = await startDevServer();
const preview = await startPreview({port: Number(process.env.PREVIEW_PORT || 5173), serverUrl});

console.log(`\nVanside is running. Open ${preview.url}\nIts API is at ${serverUrl}\n`);
