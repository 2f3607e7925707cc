import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  resolve: { tsconfigPaths: true },
  // The server puts a fresh nonce here on each request.
  html: { cspNonce: '__CSP_NONCE__' },
  // The content security policy allows no data: addresses, so nothing is inlined.
  build: { assetsDir: 'static', assetsInlineLimit: 0, chunkSizeWarningLimit: 1500 },
});
