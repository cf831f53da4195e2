import { previewCsv } from '@gable/dev/testing/csvImport';
import { expect, it } from 'vitest';

import { describeIgnoredColumns } from './importLabels';

it('names every Homebox column that is left out', () => {
  const preview = previewCsv(
    'HB.name,HB.quantity,HB.tags,HB.asset_id,HB.insured,HB.archived,HB.sold_to\nDrill,1,Tools,7,true,false,Sam',
  );

  expect(describeIgnoredColumns(preview)).toBe(
    'HB.quantity, HB.tags, HB.asset_id, HB.insured, HB.archived, HB.sold_to',
  );
});
