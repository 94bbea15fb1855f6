/** `npm run dev`: Metro, the Open Library stand-in, the SMTP inbox and the Firebase emulators. */
import express from 'express';
import { once } from 'node:events';

import { DEV_SERVER_HOST, DEV_SERVER_PORT, PREVIEW_URL } from './addresses';
import { startBackend } from './firebase/backend';
import { buildPreviewBundle, spawnMetro } from './metro';
import { createOpenLibraryRouter } from './openLibrary/router';

async function startDevelopmentServers(): Promise<void> {
  const app = express()
    .use('/open-library', createOpenLibraryRouter())
    .use('/splash', express.static('ios/Lastleaf/Images.xcassets/BootSplashLogo.imageset'));
  await once(app.listen(DEV_SERVER_PORT, DEV_SERVER_HOST), 'listening');

  const backend = startBackend();
  app.use('/backend', backend.router);
  const metro = spawnMetro();
  // Discards the startup banner. Later output, such as the logs of a phone, is forwarded.
  metro.stdout?.resume();

  let shutdown: Promise<void> | undefined;
  function stopServers(exitCode: number): void {
    metro.kill();
    shutdown ??= backend.stop().finally(() => process.exit(exitCode));
  }
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopServers(0));
  metro.on('exit', (exitCode) => stopServers(exitCode ?? 1));

  backend.ready.then(
    () => console.log('Sign-in and Premium are ready.'),
    (error: unknown) =>
      console.warn(`The journal works, but sign-in is unavailable. ${String(error)}`),
  );

  console.log('Building the preview. The first build takes about a minute.');
  try {
    await buildPreviewBundle();
  } catch (error) {
    stopServers(1);
    throw error;
  }
  console.log(`\nLastleaf is running at ${PREVIEW_URL}\n`);
  metro.stdout?.pipe(process.stdout);
}

startDevelopmentServers().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
