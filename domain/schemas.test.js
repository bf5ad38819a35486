import * as z from 'zod';

import { getFieldErrors } from './fieldSchemas';
import { campaignShape, channelShape, createDateOrderCheck, spendEntryShape } from './schemas';

describe.each([
  ['channel name', channelShape.name, 40],
  ['campaign name', campaignShape.name, 60],
  ['campaign notes', campaignShape.notes, 500],
  ['entry note', spendEntryShape.note, 200],
])('%s', (_, schema, maxLength) => {
  test(`accepts ${maxLength} code points`, () => {
    expect(schema.safeParse('🎯'.repeat(maxLength)).success).toBe(true);
  });

  test(`refuses ${maxLength + 1} code points`, () => {
    expect(schema.safeParse('a'.repeat(maxLength + 1)).success).toBe(false);
  });
});

test('trims a name', () => {
  expect(channelShape.name.parse(' Meta ')).toBe('Meta');
});

test('refuses a name of only spaces', () => {
  expect(channelShape.name.safeParse('  ').error.issues[0].message).toBe('Enter a name');
});

describe('createDateOrderCheck', () => {
  const schema = z.object(campaignShape).check(createDateOrderCheck('startDate', 'endDate'));
  const campaign = { channelId: 'id', name: 'Sale', startDate: '2027-03-18', notes: '' };

  test.each([null, '2027-03-18'])('accepts the endDate %p', (endDate) => {
    expect(schema.safeParse({ ...campaign, endDate }).success).toBe(true);
  });

  test('reports an earlier endDate while another field is invalid', () => {
    const { error } = schema.safeParse({ ...campaign, channelId: null, endDate: '2027-03-17' });

    expect(getFieldErrors(error)).toEqual({
      channelId: 'Choose a channel',
      endDate: 'The end date must be on or after the start date',
    });
  });
});
