import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { createEnginePlugin } from './engineServer/enginePlugin.mts'
import { createWorkletsPlugin } from './workletsPlugin.mts'

const resolvePath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url))

// The libraries ship their web code as `.web.*` files, and JSX in `.js` files.
const EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json']
const extensions = [
  ...EXTENSIONS.map((extension) => `.web${extension}`),
  ...EXTENSIONS,
]

export default defineConfig({
  root: resolvePath('preview'),
  cacheDir: resolvePath('../node_modules/.vite/preview'),
  plugins: [react(), createWorkletsPlugin(), createEnginePlugin()],
  define: { global: 'globalThis', __DEV__: 'true', 'process.env': '{}' },
  // The engines run in Node, and read the real environment.
  environments: { ssr: { define: { 'process.env': 'process.env' } } },
  resolve: {
    extensions,
    alias: { '@': resolvePath('../src'), 'react-native': 'react-native-web' },
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes: { '.js': 'jsx' },
      plugins: [createWorkletsPlugin()],
    },
  },
  // The engine routes have no authentication, so the server stays on loopback.
  server: { host: '127.0.0.1', fs: { allow: [resolvePath('..')] } },
})
