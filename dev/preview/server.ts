import {devServerClient} from './dev-server-client';

export const serverUrl: string = import.meta.env.SERVER_URL;
export const devServer = devServerClient(serverUrl);
