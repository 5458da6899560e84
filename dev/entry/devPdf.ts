import type { FilesPort, PdfPort } from '@/ports/files';

/** A browser page cannot print to a file, so this shares the HTML, which a browser can print. */
export function createDevPdf(files: FilesPort): PdfPort {
  return {
    sharePdf: ({ name, html }) =>
      files.shareFile({ name: name.replace(/pdf$/, 'html'), mimeType: 'text/html', parts: [html] }),
  };
}
