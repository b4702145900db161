import { chooseFiles, downloadFile } from './files';

export function createBrowserDocuments({ documents }) {
  return {
    ...documents,
    async pickFile() {
      const [file] = await chooseFiles({});
      documents.setFileToPick(file && { name: file.name, bytes: await file.bytes() });
      return documents.pickFile();
    },
  };
}

/** A page cannot write a PDF, so the report opens as HTML that the browser can print. */
function openReport({ html, paperSize, marginPoints }) {
  const pageStyle = `<style>
    @page { size: ${paperSize}; margin: ${marginPoints}pt }
    @media screen { html { max-width: 595pt; margin: auto; padding: ${marginPoints}pt; box-sizing: border-box } }
  </style>`;
  const blob = new Blob([html, pageStyle], { type: 'text/html;charset=utf-8' });
  window.open(URL.createObjectURL(blob));
}

export function createBrowserShareSheet({ files, printer }) {
  return {
    async shareFile(uri, { mimeType }) {
      if (mimeType === 'application/pdf') openReport(printer.jobs.at(-1));
      else downloadFile(files, uri, mimeType);
    },
  };
}
