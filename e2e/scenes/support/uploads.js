const createUpload = (name, bytes) => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(bytes),
});

async function readSavedBackup(page) {
  const { name, bytes } = await page.evaluate(() =>
    window.okapiServices.documents.listSavedFiles().at(-1),
  );
  return createUpload(name, bytes);
}

module.exports = { createUpload, readSavedBackup };
