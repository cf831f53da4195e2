import { describe, expect, it } from 'vitest';

import { buildTaskQrContent, parseTaskQrCode } from './taskQrCode';

describe('parseTaskQrCode', () => {
  it('fills the fields of task JSON', () => {
    expect(parseTaskQrCode('{"title":"Replace filter","recurrence":"quarterly"}')).toStrictEqual({
      title: 'Replace filter',
      recurrence: 'quarterly',
    });
  });

  it('fills the valid fields when due is impossible', () => {
    const content = '{"title":"Flush tank","due":"2025-02-30","recurrence":"yearly"}';

    expect(parseTaskQrCode(content)).toStrictEqual({ title: 'Flush tank', recurrence: 'yearly' });
  });

  it('ignores the other keys of task JSON', () => {
    expect(parseTaskQrCode('{"title":"Mow","status":"done"}')).toStrictEqual({ title: 'Mow' });
  });

  it.each(['https://example.com/filters?size=16x25', 'HTTP://EXAMPLE.COM', 'www.example.com'])(
    'puts the URL %s in notes',
    (url) => {
      expect(parseTaskQrCode(` ${url}\n`)).toStrictEqual({ notes: url });
    },
  );

  it.each(['48213', 'null', '[1]', '{"sku":7}', '{"title":', 'Note: oil the hinge'])(
    'uses %s as the title',
    (content) => {
      expect(parseTaskQrCode(content)).toStrictEqual({ title: content });
    },
  );

  it.each([120, 121])('keeps 120 characters of a text of %i', (length) => {
    expect(parseTaskQrCode('a'.repeat(length))).toStrictEqual({ title: 'a'.repeat(120) });
  });

  it('fills nothing from blank content', () => {
    expect(parseTaskQrCode(' \0\n')).toStrictEqual({});
  });
});

describe('buildTaskQrContent', () => {
  it('writes title, due and recurrence only', () => {
    const task = {
      title: 'Mow',
      due: '2025-03-02',
      recurrence: 'weekly',
      interval: 1,
      notes: 'Gate code 1234',
    };

    expect(buildTaskQrContent(task)).toBe(
      '{"title":"Mow","due":"2025-03-02","recurrence":"weekly"}',
    );
  });

  it('omits an absent due date', () => {
    expect(buildTaskQrContent({ title: 'Mow', due: null, recurrence: 'none' })).toBe(
      '{"title":"Mow","recurrence":"none"}',
    );
  });

  it('round-trips a task that repeats every 6 months', () => {
    const task = {
      title: 'Vérifier l’échangeur',
      due: '2025-03-02',
      recurrence: 'monthly',
      interval: 6,
    };

    expect(parseTaskQrCode(buildTaskQrContent(task))).toStrictEqual(task);
  });
});
