import { JPEG_QUALITY } from '../../constants/photos';
import { listFindings, upsertFinding } from '../../db/findings';
import { getDatePart } from '../../lib/timestamps';

async function drawLabSheet({ title, startAt, labValues }) {
  const canvas = new OffscreenCanvas(900, 900);
  const context = canvas.getContext('2d');
  context.fillStyle = '#8A7560';
  context.fillRect(0, 0, 900, 900);
  context.rotate(-0.02);
  context.fillStyle = '#FBFAF6';
  context.fillRect(70, 90, 740, 900);

  context.fillStyle = '#2B2B33';
  context.font = 'bold 46px sans-serif';
  context.fillText(title, 130, 200);
  context.font = '34px sans-serif';
  context.fillText(getDatePart(startAt), 130, 260);
  labValues.forEach(({ name, value, unit }, index) => {
    const baseline = 400 + index * 100;
    context.fillText(name, 130, baseline);
    context.fillText(`${value} ${unit}`, 500, baseline);
    context.fillRect(130, baseline + 30, 620, 2);
  });
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY })).bytes();
}

/** Gives each lab finding a drawn photo of its result sheet. */
export async function attachLabSheets({ database, files, createId }) {
  const findings = await database.read(listFindings);
  for (const finding of findings.filter(({ type }) => type === 'lab')) {
    const id = createId();
    const fileName = `${id}.jpg`;
    await files.writeBytes('photos', fileName, await drawLabSheet(finding));
    await database.write((connection) =>
      upsertFinding(connection, { ...finding, attachments: [{ id, fileName }] }),
    );
  }
}
