import type { PdfDocument, PdfPort } from '@/ports/files';

export interface FakePdf extends PdfPort {
  sharedDocuments: PdfDocument[];
}

export function createFakePdf(): FakePdf {
  const sharedDocuments: PdfDocument[] = [];
  return {
    sharedDocuments,
    async sharePdf(document) {
      sharedDocuments.push(document);
    },
  };
}
