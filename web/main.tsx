import {createRoot} from 'react-dom/client';
import {config as configureZod} from 'zod';
import {createClientAdapters, createDeviceAdapters} from './adapters';
import {enableArrowKeys} from './arrowKeys';
import {StartupNotice} from './StartupNotice';
import {
  activatePendingUpdate,
  registerOpenPage,
  registerServiceWorker,
} from './updates';

const root = createRoot(document.getElementById('root')!);

async function startApp(): Promise<void> {
  await registerOpenPage();
  if (await activatePendingUpdate()) {
    location.reload();
    return;
  }
  enableArrowKeys();
  const device = createDeviceAdapters();
  // zod reads `jitless` when a schema is defined, so the app is imported after it is set.
  // Otherwise zod calls `new Function`, which the content security policy forbids.
  configureZod({jitless: true});
  const {App} = await import('../App');
  root.render(<App clientAdapters={createClientAdapters()} device={device} />);
  // After a deployment, the server no longer has this version's on-demand chunks.
  window.addEventListener('vite:preloadError', async () => {
    if (await activatePendingUpdate()) {
      location.reload();
    }
  });
  if (import.meta.env.PROD) {
    void registerServiceWorker();
  }
}

if (window.isSecureContext) {
  startApp().catch((error: unknown) => {
    root.render(<StartupNotice reason="startFailed" />);
    reportError(error);
  });
} else {
  root.render(<StartupNotice reason="insecureContext" />);
}
