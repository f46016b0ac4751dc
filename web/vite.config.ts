import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

const BASE_PATH = '/app/';

// React Native libraries keep their browser code in `.web.*` files and ship JSX in `.js` files.
const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const extensions = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  base: BASE_PATH,
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    // A dependency that the start-up scan misses causes a page reload when it is first imported.
    entries: [
      'index.html',
      '../src/**/*.{ts,tsx}',
      '!../src/platform/native/**',
    ],
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    // The content security policy allows no `data:` fonts or scripts.
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {moduleTypes},
  },
  plugins: [
    react(),
    VitePWA({
      // main.tsx registers the worker after the app has loaded.
      injectRegister: false,
      includeManifestIcons: false,
      manifest: {
        name: 'Chalkmark',
        short_name: 'Chalkmark',
        description: 'Judging and live results for gymnastics competitions',
        display: 'standalone',
        background_color: '#000000',
        theme_color: '#000000',
        icons: [
          {src: 'icon-192.png', sizes: '192x192', type: 'image/png'},
          {src: 'icon-512.png', sizes: '512x512', type: 'image/png'},
          {
            src: 'icon-maskable-512.png',
            sizes: '512x512',
            type: 'image/png',
            purpose: 'maskable',
          },
        ],
      },
      workbox: {
        globPatterns: ['**/*.{html,js,css,ttf,png,svg}'],
        // A judge's device never downloads the administrator's scenes. They are cached on first use.
        globIgnores: ['assets/adminScenes-*.js'],
        runtimeCaching: [
          {
            urlPattern: /\/assets\/adminScenes-[\w-]+\.js$/,
            handler: 'CacheFirst',
            options: {cacheName: 'admin-scenes', expiration: {maxEntries: 2}},
          },
        ],
        inlineWorkboxRuntime: true,
        maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
        navigateFallback: `${BASE_PATH}index.html`,
        // The first worker controls the page at once. An update waits, because activating it
        // deletes the files of the version that open pages run.
        clientsClaim: true,
        skipWaiting: false,
      },
    }),
  ],
}));
