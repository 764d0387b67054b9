import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { drawPdf, plainPdf } from '../../../dev/fixtures/pdf';
import { compareFiles } from '../../../dev/inspect/compare';
import { prose } from '../../support/compare/prose';

async function comparePdfs(...pdfs: Promise<Buffer>[]) {
  const folder = await mkdtemp(join(tmpdir(), 'gavelbook-'));
  const [older, newer] = ['old.pdf', 'new.pdf'].map(name => join(folder, name));
  await writeFile(older, await pdfs[0]);
  await writeFile(newer, await pdfs[1]);
  return compareFiles(older, newer).finally(() =>
    rm(folder, { recursive: true }),
  );
}

function report(size: string, font: string, points: number, year = 2027) {
  return drawPdf(
    pdf => {
      pdf.addPage().font(font, points);
      for (let item = 1; item <= 14; item++)
        pdf
          .text(`Item ${item}`)
          .moveDown()
          .text(prose(item * 131, 110))
          .moveDown();
      const { count } = pdf.bufferedPageRange();
      for (let page = 1; page <= count; page++) {
        const foot = pdf.switchToPage(page - 1).height - 45;
        pdf.text(`Alder budget ${year}`, 72, 30, { lineBreak: false });
        pdf.text(`Page ${page} of ${count}`, 72, foot, { lineBreak: false });
      }
    },
    { size, bufferPages: true },
  );
}

test('one text in two page sizes and fonts shows only what really changed', async () => {
  const original = report('A4', 'Helvetica', 11);
  expect(await comparePdfs(original, report('A5', 'Times-Roman', 13))).toEqual({
    changes: [],
    moves: [],
    pagesNotCompared: { old: [], new: [] },
  });
  expect(
    await comparePdfs(original, report('LETTER', 'Courier', 10, 2028)),
  ).toMatchObject({ changes: [{ removed: '2027', added: '2028' }] });
});

test('a scan cannot be compared', async () => {
  await expect(comparePdfs(plainPdf(['Text']), plainPdf(['']))).rejects.toThrow(
    'Text not available for comparison.',
  );
});
