import {resolve} from 'node:path';
import {build, createServer, preview, type InlineConfig} from 'vite';

const host = '127.0.0.1';

const configFor = (serverUrl: string): InlineConfig => ({
  configFile: resolve(import.meta.dirname, 'vite.config.ts'),
  define: {'import.meta.env.SERVER_URL': JSON.stringify(serverUrl)},
});

/** Serves the preview from source, reloading as files change. */
export async function startPreview({port, serverUrl}: {port: number; serverUrl: string}) {
  const server = await createServer({
    ...configFor(serverUrl),
    server: {host, port, warmup: {clientFiles: ['./phone/main.ts']}},
  });
  await server.listen();
  return {url: originOf(server.resolvedUrls), close: () => server.close()};
}

/** Builds the preview into `outDir` and serves it on a free port. Its pages load much faster. */
export async function startBuiltPreview({outDir, serverUrl}: {outDir: string; serverUrl: string}) {
  const config = {...configFor(serverUrl), build: {outDir}, preview: {host, port: 0}};
  await build(config);
  const server = await preview(config);
  return {url: originOf(server.resolvedUrls), close: () => server.close()};
}

function originOf(urls: {local: string[]} | null): string {
  if (!urls?.local[0]) throw new Error('The preview is not listening.');
  return new URL(urls.local[0]).origin;
}
