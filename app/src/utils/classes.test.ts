import { planClass } from './classes';

const TODAY = '2027-02-10';

test('a new class takes nothing from a private lesson or a one-off', () => {
  const blank = planClass(TODAY, []);
  const weekly = {
    ...blank,
    location: 'Village Hall',
    address: 'Church Lane',
    term_price: '84.00',
  };
  const lesson = { ...blank, location: 'Amy’s house', address: '2 High Street', listed: false };
  const workshop = { ...blank, date: '2027-03-06', term_price: '0.00' };
  expect(planClass(TODAY, [weekly, lesson, workshop])).toEqual(weekly);
});
