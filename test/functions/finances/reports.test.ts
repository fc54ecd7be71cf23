import { sumBy } from 'es-toolkit/math';
import Papa from 'papaparse';
import { createClient } from '@/dev/fixtures/clients';
import { cancelBookingContract } from '@/domain/bookings/contracts';
import { exportFinancesContract } from '@/domain/finances/contracts';
import { sumRevenue } from '@/domain/finances/revenue';
import { revenueTotalCollection } from '@/domain/finances/schemas';
import { toClubTimestamp } from '@/test/support/buildMembership';
import { createMembershipScenario } from '@/test/support/createMembershipScenario';
import { expectRefusal, setUpBackend } from '@/test/support/setUpBackend';

const backend = setUpBackend();
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
const APRIL = { from: '2027-04-01', to: '2027-04-30' };
let club;

beforeEach(async () => {
  club = await createMembershipScenario(backend, { priceCents: 4999 });
});

async function exportRows(range, locale = 'en') {
  const input = { businessId: club.businessId, range, locale };
  const { csv } = await backend.call(club.owner, exportFinancesContract, input);
  return Papa.parse(csv, { header: true }).data;
}

async function getExportedRevenue(range) {
  const rows = await exportRows(range);
  const sumColumn = (name) => sumBy(rows, (row) => Math.round(Number(row[name]) * 100));
  return {
    grossCents: sumColumn('Gross (EUR)'),
    refundCents: sumColumn('Refunds (EUR)'),
    netCents: sumColumn('Net (EUR)'),
  };
}

async function getMonthRevenue({ from }) {
  const filters = { unit: 'month', startDate: from };
  return sumRevenue(await backend.listDocuments(revenueTotalCollection, filters));
}

test('a payment on 31 March that is refunded on 1 April counts once in each month', async () => {
  backend.clock.setTime(toClubTimestamp('2027-03-31', '23:30'));
  const { id: bookingId } = await club.bookClass(toClubTimestamp('2027-04-05'), 'card');
  backend.clock.setTime(toClubTimestamp('2027-04-01', '00:30'));

  await backend.call(club.account, cancelBookingContract, { bookingId, acceptsNoRefund: false });

  for (const getRevenue of [getMonthRevenue, getExportedRevenue]) {
    expect(await getRevenue(MARCH)).toEqual({ grossCents: 1500, refundCents: 0, netCents: 1500 });
    expect(await getRevenue(APRIL)).toEqual({ grossCents: 0, refundCents: 1500, netCents: -1500 });
  }
});

test('a declined charge counts in neither the totals nor the export', async () => {
  const id = await club.buyPlan();
  backend.gateway.behavior = 'declines';
  await club.runRenewalJob('2027-04-01');
  await club.changeAtDesk(id, { kind: 'renew', method: 'cash' });

  const expected = { grossCents: 4999, refundCents: 0, netCents: 4999 };
  expect(await getMonthRevenue(APRIL)).toEqual(expected);
  expect(await getExportedRevenue(APRIL)).toEqual(expected);
});

test('a name that looks like a formula is exported as text', async () => {
  const { id: clientId } = await createClient(backend, club.businessId, { name: '=1+1' });
  await club.sellPlan({ clientId });

  expect(await exportRows(MARCH)).toMatchObject([{ Client: "'=1+1" }]);
});

test('the export uses the requested language and club time', async () => {
  await club.sellPlan();

  expect(await exportRows(MARCH, 'es')).toMatchObject([
    { Fecha: '2027-03-01', Hora: '09:00', 'Forma de pago': 'Efectivo' },
  ]);
});

test.each(['2027-02-28', '2028-03-01'])(
  'a range from 1 March 2027 to %s is refused',
  async (to) => {
    await expectRefusal(exportRows({ ...MARCH, to }), 'invalid_input');
  }
);
