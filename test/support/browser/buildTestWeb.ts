import {build} from 'vite';
import {TEST_WEB_DIRECTORY} from '../testServer';

/** Playwright's global set-up. Set SKIP_WEB_BUILD=1 to reuse the last build. */
export default async function buildTestWeb() {
  if (!process.env.SKIP_WEB_BUILD) {
    await build({
      configFile: 'web/vite.config.ts',
      logLevel: 'warn',
      build: {outDir: TEST_WEB_DIRECTORY},
    });
  }
}
