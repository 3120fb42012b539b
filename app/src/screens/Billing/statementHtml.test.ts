import '../../locales';

import { aStudio } from '../../testing/samples';
import { statementHtml } from './statementHtml';

test('a printed statement gives the cost, and each name as text', () => {
  const line = { client_id: 'amy', created_at: '2027-02-10T09:00:00.000Z' };
  const html = statementHtml(
    {
      term_id: 'spring',
      name: 'Spring',
      start_date: '2027-01-27',
      end_date: '2027-04-20',
      status: 'active',
      charged: 2,
      refunded: 1,
      net: 1,
      lines: [
        { ...line, name: 'Amy <b>', delta: -1 },
        { ...line, name: 'Ben', delta: -1 },
        { ...line, name: 'Ben', delta: 1 },
      ],
    },
    aStudio(),
  );
  expect(html).toContain('1 credit, about £0.30');
  expect(html).toMatch(/<caption>Charged.*Amy &lt;b&gt;.*Ben.*<caption>Refunded.*Ben/);
});
