import { rm } from 'node:fs/promises';
import path from 'node:path';

import { seedDemoHousehold } from '@gable/dev/seed/seedDemoHousehold';
import { previewTable } from '@gable/dev/testing/csvImport';
import { downloadBytes } from '@gable/dev/testing/downloadBytes';
import { readZipEntries } from '@gable/dev/testing/downloads';
import { createHousehold } from '@gable/dev/testing/households';
import { setUpTestServer } from '@gable/dev/testing/setUpTestServer';
import { compareStrings, readCsvTable } from '@gable/domain';
import { describe, expect, it } from 'vitest';

const { transport, runQuery, storageDirectory } = await setUpTestServer();
const { user, house } = await seedDemoHousehold(transport);

async function fetchExport(home) {
  return readZipEntries(await downloadBytes(user.api, `/homes/${home.id}/export`));
}

async function fetchExportText(home) {
  return [...(await fetchExport(home))].flat().join('\n');
}

it('holds a JSON and a CSV file for each table of an empty home', async () => {
  const paths = [...(await fetchExport(await user.createHome())).keys()];

  expect(paths.map((entryPath) => path.extname(entryPath))).toEqual([
    '.txt',
    ...Array(9).fill('.json'),
    ...Array(8).fill('.csv'),
  ]);
});

it('holds every field of the items as JSON', async () => {
  const items = await house.fetchRecords('items');

  const entries = await fetchExport(house);

  expect(JSON.parse(entries.get('Records/items.json'))).toEqual(
    items.sort((left, right) => compareStrings(left.id, right.id)),
  );
});

describe('a scanned document', async () => {
  const home = await user.createHome();
  const documentId = await home.createRecord('documents', {
    title: 'Côté: toit',
    type: 'receipt',
    docDate: '2025-03-02',
    ocrText: 'TOTAL 84.50',
  });
  const pageKey = await home.addPage(documentId);
  const expectedPath = 'Documents/Receipt/2025-03-02 Côté toit - page 1.jpg';
  const entries = await fetchExport(home);

  it('has its page under a readable name', async () => {
    expect(entries.get(expectedPath)).toEqual(await downloadBytes(user.api, `/pages/${pageKey}`));
  });

  it('has its recognized text and file paths in the JSON', () => {
    expect(JSON.parse(entries.get('Records/documents.json'))).toMatchObject([
      { ocrText: 'TOTAL 84.50', files: [expectedPath] },
    ]);
  });
});

it('holds the original of a PDF', async () => {
  const home = await user.createHome();
  const pdf = await downloadBytes(user.api, `/homes/${home.id}/reports/inventory`);
  await home.addPdf(await home.createRecord('documents', { title: 'Policy' }), pdf);

  expect((await fetchExport(home)).get('Documents/Other/Policy.pdf')).toEqual(pdf);
});

it('lists the files that are missing from storage', async () => {
  const home = await user.createHome();
  await home.addPage(await home.createRecord('documents', { title: 'Survey' }));
  await rm(path.join(storageDirectory, 'homes', home.id), { recursive: true });

  expect(String((await fetchExport(home)).get('Missing files.txt'))).toContain(
    'Documents/Other/Survey - page 1.jpg',
  );
});

it('omits a deleted document and its pages', async () => {
  const home = await user.createHome();
  const documentId = await home.createRecord('documents', { title: 'Survey' });
  await home.addPage(documentId);
  await home.deleteRecord('documents', documentId);

  expect(await fetchExportText(home)).not.toContain('Survey');
});

it('is available to a member who is not the owner', async () => {
  const { member, home } = await createHousehold(transport);

  const entries = readZipEntries(await downloadBytes(member.api, `/homes/${home.id}/export`));

  expect(JSON.parse(entries.get('Records/home.json'))).toMatchObject({ id: home.id });
});

it('omits share tokens', async () => {
  const home = await user.createHome();
  const projectId = await home.createRecord('projects', { title: 'Roof' });
  await runQuery(`update projects set share_token = 'secret-token' where id = $1`, [projectId]);

  expect(await fetchExportText(home)).not.toMatch(/secret-token|shareToken/);
});

describe('spreadsheets imported into an empty home', async () => {
  const csvPaths = ['Items', 'Service history', 'Expenses'].map(
    (name) => `Spreadsheets/${name}.csv`,
  );
  const entries = await fetchExport(house);
  const targetHome = await user.createHome();

  async function listEdits(csvPath) {
    return previewTable(readCsvTable(entries.get(csvPath)), await targetHome.fetchState()).edits;
  }

  /** Without ids and the links that an import leaves out. */
  function listComparableRows(bytes) {
    const { headings, rows } = readCsvTable(bytes);
    const isImported = (_cell, index) =>
      !/ID$|Receipt|Documents|Linked service/.test(headings[index]);
    return rows.map(({ cells }) => cells.filter(isImported).join('|')).sort();
  }

  for (const csvPath of csvPaths) await targetHome.saveEdits(await listEdits(csvPath));

  it.each(csvPaths)('keep every imported field and link of %s', async (csvPath) => {
    const targetEntries = await fetchExport(targetHome);

    expect(listComparableRows(targetEntries.get(csvPath))).toEqual(
      listComparableRows(entries.get(csvPath)),
    );
  });

  it.each(csvPaths)('add nothing when %s is imported again', async (csvPath) => {
    expect(await listEdits(csvPath)).toEqual([]);
  });
});
