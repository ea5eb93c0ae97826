import {US_LOCALE} from '../../dev/services/FakeLocalization';
import {formatShortMoney, sumByCurrency} from './money';

test('a sum is exact', () => {
  const totals = sumByCurrency([
    {amount: '0.10', currency: 'USD'},
    {amount: '0.20', currency: 'USD'},
  ]);

  expect(totals).toEqual([{amount: '0.300', currency: 'USD'}]);
});

test.each([
  ['130.000', 'USD', '$130'],
  ['0.300', 'USD', '$0.30'],
  ['8000.00', 'JPY', '¥8,000'],
])('%s %s is formatted as %s', (amount, currency, expected) => {
  expect(formatShortMoney({amount, currency}, US_LOCALE)).toBe(expected);
});
