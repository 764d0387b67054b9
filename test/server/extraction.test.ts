import { MAX_PAGES, READING_TIME } from '@domain/documents/limits';
import { wordBox, wordsOf } from '@domain/documents/pageText';
import { unpackPage } from '@domain/documents/textChunks';
import { drawPdf, plainPdf } from '../../dev/fixtures/pdf';
import { extractPdf } from '../../functions/src/documents/extract/extractPdf';

const pagesOf = async file =>
  (await extractPdf(await file)).pages.map(unpackPage);
const FONT = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

test('a word’s box follows it through a crop and each rotation', async () => {
  const pages = await pagesOf(
    drawPdf(pdf => {
      for (const Rotate of [0, 90, 180, 270]) {
        pdf.addPage({ size: [600, 800], margin: 0 }).text('trimmed', 10, 10);
        pdf.text('Quorum', 150, 160, {
          width: 100,
          align: 'center',
          baseline: 'middle',
        });
        Object.assign(pdf.page.dictionary.data, {
          Rotate,
          CropBox: [100, 100, 500, 700],
        });
      }
    }),
  );
  const shown = pages.map(page => {
    const { x, y, width, height } = wordBox(page, 0);
    return [
      page.text,
      page.width,
      +(x + width / 2).toFixed(2),
      +(y + height / 2).toFixed(2),
    ];
  });
  expect(shown).toEqual([
    ['Quorum', 400, 0.25, 0.1],
    ['Quorum', 600, 0.9, 0.25],
    ['Quorum', 400, 0.75, 0.9],
    ['Quorum', 600, 0.1, 0.75],
  ]);
});

test('reads broken words, right-to-left text, form values and blank pages under an owner’s password', async () => {
  const [broken, hebrew, form, blank] = await pagesOf(
    drawPdf(
      pdf => {
        pdf.addPage().text('An   exam-\nple of it');
        pdf.addPage().font(FONT).text('שלום');
        pdf.addPage().font('Helvetica').text('Signed by').initForm();
        pdf.formText('name', 200, 200, 120, 20, { value: 'Ada' });
        pdf.addPage();
      },
      { ownerPassword: 'secret' },
    ),
  );
  expect(broken.text).toBe('An exam-\nple of it');
  expect(broken.boxes).toHaveLength(4 * wordsOf(broken).length);
  expect(wordBox(broken, 2).y).toBeGreaterThan(wordBox(broken, 1).y);
  expect(hebrew.text).toBe('שלום');
  expect(wordsOf(form)).toEqual(['Signed', 'by', 'Ada']);
  expect(blank.text).toBe('');
});

test('a large file, which two threads share, keeps every page in order', async () => {
  const texts = Array.from({ length: 251 }, (_, index) => `Page ${index + 1}`);
  const padded = Buffer.concat([await plainPdf(texts), Buffer.alloc(600_000)]);
  expect((await pagesOf(padded)).map(({ text }) => text)).toEqual(texts);
});

test.each([
  ['office', async () => Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
  ['notPdf', async () => Buffer.from('Minutes of the meeting')],
  ['damaged', async () => Buffer.from('%PDF-1.7\nnothing else\n%%EOF')],
  [
    'cutShort',
    async () =>
      Buffer.concat([
        await plainPdf(['Draft']),
        Buffer.from('9 0 obj\n<< /Len'),
      ]),
  ],
  ['tooManyPages', () => plainPdf(Array(MAX_PAGES + 1).fill(''))],
])('names the fault: %s', async (fault, make) => {
  expect(await extractPdf(await make())).toEqual({ fault });
});

test('a file that takes too long is refused, while another is read beside it', async () => {
  const slow = await drawPdf(pdf =>
    pdf.addPage().addContent('0 0 1 1 re f '.repeat(2_000_000)),
  );
  const [refused, [page]] = await Promise.all([
    extractPdf(slow, { ...READING_TIME, perPage: 300 }),
    pagesOf(plainPdf(['On time'])),
  ]);
  expect(refused).toEqual({ fault: 'tooComplex' });
  expect(page.text).toBe('On time');
});
