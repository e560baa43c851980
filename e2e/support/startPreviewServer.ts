import { preview, type PreviewServer } from 'vite';
import { buildApiProxy } from '../../dev/vite.config.mts';

/** Serves the output of buildPreview on a free port, and forwards /api to apiUrl. */
export function startPreviewServer(apiUrl: string): Promise<PreviewServer> {
  return preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: process.env.MARU_PREVIEW_DIRECTORY },
    preview: { host: '127.0.0.1', port: 0, proxy: buildApiProxy(apiUrl) },
  });
}
