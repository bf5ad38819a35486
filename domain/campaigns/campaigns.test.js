import { describeCampaignSchedule, getCampaignState } from './campaigns';

test.each([
  ['2027-01-01', null, 'active'],
  ['2027-03-18', '2027-03-18', 'active'],
  ['2027-01-01', '2027-03-17', 'past'],
  ['2027-03-19', null, 'scheduled'],
])('on 18 March a campaign from %s to %s is %s', (startDate, endDate, expected) => {
  expect(getCampaignState({ startDate, endDate }, '2027-03-18')).toBe(expected);
});

test.each([
  ['2027-01-01', null, 'Active since 2027-01-01'],
  ['2027-01-01', '2027-03-18', 'Active until 2027-03-18'],
  ['2027-01-01', '2027-03-17', 'Ended 2027-03-17'],
  ['2027-03-19', null, 'Scheduled for 2027-03-19'],
])('on 18 March the schedule from %s to %s reads "%s"', (startDate, endDate, expected) => {
  const formatter = { formatDate: (date) => date };

  expect(describeCampaignSchedule({ startDate, endDate }, '2027-03-18', formatter)).toBe(expected);
});
