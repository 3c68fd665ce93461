import path from 'node:path';
import { parseArgs } from 'node:util';
import { loadConfig, runServer } from 'metro';

const HOST = '127.0.0.1';
const DEFAULT_PORT = '8090';
const BUNDLE_PATHS = ['dev/preview/index.bundle', 'dev/panel/index.bundle'];

async function servePreview(): Promise<void> {
  const { values } = parseArgs({ options: { port: { type: 'string', default: DEFAULT_PORT } } });
  const config = await loadConfig({
    config: path.join(__dirname, 'metro.config.js'),
    port: values.port,
  });
  await runServer(config, { host: HOST });

  const address = `http://${HOST}:${values.port}/`;
  // The bundles are built before the address is printed, so the first page load does not wait.
  for (const bundlePath of BUNDLE_PATHS) {
    const response = await fetch(`${address}${bundlePath}?platform=web&dev=true`);
    await response.arrayBuffer();
  }
  console.log(`\nWantwait preview: ${address}\n`);
}

servePreview();
