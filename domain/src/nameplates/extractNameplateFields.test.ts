import { describe, expect, it } from 'vitest';

import { extractNameplateFields } from './extractNameplateFields';

function buildLine(text, left, top) {
  return { text, frame: { left, top, width: 150, height: 20 } };
}

describe('extractNameplateFields', () => {
  it.each([
    'Model No. GX50-T6\nSerial No. 000731A',
    'MODEL NUMBER: GX50-T6 SERIAL NUMBER: 000731A',
    'M/N GX50-T6 120 V 60 Hz\nS/N: 000731A 03/2021',
    'MOD.# GX50-T6\nSER.# 000731A',
    'N° de modèle : GX50-T6\nNuméro de série : 000731A',
    'MODEL/MODÈLE GX50-T6\nSERIAL NO./NO DE SÉRIE 000731A',
    'M0DEL NO.GX50-T6\nSER1AL000731A',
    'MODEL\nGX50-T6\nSERIAL\n000731A',
    'MODEL\nMODÈLE\nGX50-T6\nSERIAL\nSÉRIE\n000731A',
    'SERIAL NO. MODEL NO.\n000731A GX50-T6',
  ])('reads %j', (text) => {
    expect(extractNameplateFields([{ text }])).toMatchObject({
      model: 'GX50-T6',
      serial: '000731A',
    });
  });

  it('matches values to the headings above them by frame', () => {
    const lines = [
      buildLine('PART NO.', 0, 0),
      buildLine('77-1204', 0, 30),
      buildLine('MODEL', 200, 0),
      buildLine('GX50-T6', 200, 30),
      buildLine('SERIAL', 400, 0),
      buildLine('000731', 400, 30),
    ];

    expect(extractNameplateFields(lines)).toMatchObject({ model: 'GX50-T6', serial: '000731' });
  });

  it('keeps the spaces inside a value', () => {
    expect(extractNameplateFields([{ text: 'Model XR 160\nS/N 4412 0098 731' }])).toMatchObject({
      model: 'XR 160',
      serial: '4412 0098 731',
    });
  });

  it('does not read the start of a value as a label', () => {
    expect(extractNameplateFields([{ text: 'Model SN4500' }])).toMatchObject({
      model: 'SN4500',
      serial: null,
    });
  });

  it('offers unlabelled identifiers as candidates only', () => {
    expect(
      extractNameplateFields([{ text: 'Modern Series\nGX50-T6\n208/230V 60Hz 4500W' }]),
    ).toEqual({
      model: null,
      serial: null,
      candidates: { models: ['GX50-T6'], serials: ['GX50-T6'] },
    });
  });
});
