import { describe, expect, it } from 'vitest';

import { parseQuickAdd } from '../quickAdd';

const THURSDAY = '2027-01-14';

const mentionTargets = [
  { field: 'goalId', id: 'thesis', name: 'Thesis draft' },
  { field: 'goalId', id: 'spanish', name: 'Spanish B1' },
  { field: 'goalId', id: 'run', name: 'Spring 10K' },
  { field: 'projectId', id: 'cafe', name: 'Café' },
  { field: 'projectId', id: 'friday', name: 'Black Friday' },
  { field: 'assigneeId', id: 'ben', name: 'Ben Carter' },
];

function parseValues(input, literalTexts = []) {
  return parseQuickAdd(input, { today: THURSDAY, mentionTargets, literalTexts }).values;
}

it('reads a date, an estimate and a tag', () => {
  expect(parseValues('Call the bank tomorrow 15m #admin')).toEqual({
    title: 'Call the bank',
    plannedDate: '2027-01-15',
    estimateMin: 15,
    tags: ['admin'],
  });
});

it('reads the date of an assigned task as its dueDate', () => {
  expect(parseValues('Print the poster tomorrow @ben')).toEqual({
    title: 'Print the poster',
    assigneeId: 'ben',
    dueDate: '2027-01-15',
    tags: [],
  });
});

it('ignores letter case and extra white space', () => {
  expect(parseValues('  Call  the bank NEXT  Monday 15 MIN ')).toEqual(
    parseValues('Call the bank next monday 15m'),
  );
});

it.each([
  'Read chapter 12',
  'Fix issue #42',
  'Buy sun cream',
  'Mail kai@example.com',
  'Call May now',
  'Read 1/2 of the book',
  'Give 2 weeks notice',
  'Prepare Monday’s slides',
  'Morning pages',
  'Leave in 15 min',
  'Ask @nobody',
  'Book 31 Feb',
  'Learn C#',
])('leaves %j whole', (title) => {
  expect(parseValues(title)).toEqual({ title, tags: [] });
});

it('keeps a token in the title when it is listed in literalTexts', () => {
  expect(parseValues('Swim 400m tomorrow', ['400m'])).toEqual({
    title: 'Swim 400m',
    plannedDate: '2027-01-15',
    tags: [],
  });
});

it('drops the commas between tokens', () => {
  expect(parseValues('Call the bank, tomorrow, 15m, #admin').title).toBe('Call the bank');
});

describe('dates', () => {
  it.each([
    ['today', THURSDAY],
    ['tonight', THURSDAY],
    ['tmrw', '2027-01-15'],
    ['Thursday', THURSDAY],
    ['monday', '2027-01-18'],
    ['on sun', '2027-01-17'],
    ['this weekend', '2027-01-16'],
    ['next week', '2027-01-18'],
    ['in 3 days', '2027-01-17'],
    ['on 3rd Feb', '2027-02-03'],
    ['Jan 2', '2028-01-02'],
    ['March 5, 2028', '2028-03-05'],
    ['2027-03-28', '2027-03-28'],
  ])('plans %j for %s', (phrase, plannedDate) => {
    expect(parseValues(`Call Kai ${phrase}`)).toEqual({ title: 'Call Kai', plannedDate, tags: [] });
  });

  it.each(['by Friday', 'due fri', 'due on 15 Jan'])('reads %j as the dueDate', (phrase) => {
    expect(parseValues(`Pay rent ${phrase}`)).toEqual({
      title: 'Pay rent',
      dueDate: '2027-01-15',
      tags: [],
    });
  });

  it('takes the last of two dates', () => {
    expect(parseValues('Prepare the Monday meeting tomorrow')).toMatchObject({
      title: 'Prepare the Monday meeting',
      plannedDate: '2027-01-15',
    });
  });

  it('keeps a time of day in the title', () => {
    expect(parseValues('Dentist tomorrow at 5pm').title).toBe('Dentist at 5pm');
  });
});

describe('estimates', () => {
  it.each([
    ['45 minutes', 45],
    ['1h30', 90],
    ['1,5h', 90],
    ['1 h 15 min', 75],
    ['for 2 hours', 120],
  ])('reads %j as %i minutes', (phrase, estimateMin) => {
    expect(parseValues(`Write ${phrase}`)).toEqual({ title: 'Write', estimateMin, tags: [] });
  });
});

describe('mentions', () => {
  it.each([
    ['Outline @thesis draft chapter 2', { title: 'Outline chapter 2', goalId: 'thesis' }],
    ['Outline @thes', { title: 'Outline', goalId: 'thesis' }],
    ['Order cups @cafe @spanish', { title: 'Order cups', projectId: 'cafe', goalId: 'spanish' }],
    ['Order cups @Black Friday', { title: 'Order cups', projectId: 'friday' }],
  ])('resolves %j', (input, expectedValues) => {
    expect(parseValues(input)).toEqual({ ...expectedValues, tags: [] });
  });

  it('leaves an ambiguous prefix in the title', () => {
    expect(parseValues('Practise @sp')).toEqual({ title: 'Practise @sp', tags: [] });
  });
});

it('reads several tags in any script', () => {
  expect(parseValues('#büro Sort files #仕事 #q1').tags).toEqual(['büro', '仕事', 'q1']);
});
