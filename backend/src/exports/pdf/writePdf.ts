import type {FileContent} from '@chalkmark/contract';
import path from 'node:path';
import {joinDetails} from '@chalkmark/terms';
import type {
  Content,
  ContentSection,
  TDocumentDefinitions,
} from 'pdfmake/interfaces';
import type {ExportContext} from '../exportJob';
import {buildFileName, type FileLabel} from '../fileName';
import {PRODUCT_NAME} from './artwork';

/** Starts on a new page. */
export interface PdfSection {
  section: Content;
  background?(): Content;
}

export type PdfDocument = Omit<TDocumentDefinitions, 'content'> & {
  content: PdfSection[];
};

/** The layout has no progress callback, but it requests a section's background whenever it starts a page. */
function trackLayout(
  {reportProgress}: ExportContext,
  sections: PdfSection[],
): ContentSection[] {
  return sections.map(({section, background}, index) => ({
    section,
    background: () => {
      reportProgress('layout', index / sections.length);
      return background?.();
    },
  }));
}

/** Returns null if `document` has no content. */
export async function writePdf(
  context: ExportContext,
  label: FileLabel,
  document: PdfDocument,
): Promise<FileContent | null> {
  if (document.content.length === 0) {
    return null;
  }
  // Loaded on demand, so that a new worker is quick for spreadsheets and imports.
  const {default: pdfmake} = await import('pdfmake');
  const getFontPath = (weight: string): string =>
    path.join(context.fontsDirectory, `Nunito-${weight}.ttf`);
  const fonts = {
    Nunito: {normal: getFontPath('Regular'), bold: getFontPath('ExtraBold')},
    NunitoBlack: {normal: getFontPath('Black')},
  };
  const fontPaths = Object.values(fonts).flatMap(font => Object.values(font));
  pdfmake.setFonts(fonts);
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy(filePath => fontPaths.includes(filePath));
  pdfmake.setProgressCallback(fraction =>
    context.reportProgress('writing', fraction),
  );
  const pdf = pdfmake.createPdf({
    pageSize: 'A4',
    language: context.language,
    info: {
      title: joinDetails(context.program.competition.name, label.title),
      creator: PRODUCT_NAME,
      creationDate: context.createdAt,
    },
    defaultStyle: {font: 'Nunito', fontSize: 9},
    ...document,
    content: trackLayout(context, document.content),
  });
  return {
    name: buildFileName(context, label, 'pdf'),
    mimeType: 'application/pdf',
    bytes: await pdf.getBuffer(),
  };
}
