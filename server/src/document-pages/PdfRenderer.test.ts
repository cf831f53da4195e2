import { expect, it } from 'vitest';

import { PdfRenderer } from './PdfRenderer';

it('accepts 10 pending PDFs, and refuses the next with rate_limited', async () => {
  const renderer = new PdfRenderer({ nodeArguments: ['--version'] });

  const results = await Promise.allSettled(
    Array.from({ length: 11 }, () => renderer.renderPdf(Buffer.from('%PDF-1.7'))),
  );

  expect(results.flatMap((result) => result.reason?.code ?? [])).toEqual(['rate_limited']);
});

it.each(['SIGTERM', 'SIGINT'])('rejects when %s stops the PDF process', async (signal) => {
  const nodeArguments = ['-e', `process.kill(process.pid, '${signal}')`];

  await expect(
    new PdfRenderer({ nodeArguments }).renderPdf(Buffer.from('%PDF-1.7')),
  ).rejects.toThrow(signal);
});
