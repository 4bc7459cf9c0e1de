import { billingFor, newFirm } from '../../testing';
import { countingServerForTests } from '../../testing/query-counter';

const server = countingServerForTests();

async function queriesFor(size) {
  const firm = billingFor(await newFirm(server));
  const counts = [];
  async function counted(step) {
    server.queries = 0;
    const answer = await step();
    counts.push(server.queries);
    return answer;
  }

  const shipments = await firm.bookEach(Array(size).fill('100'), {
    paymentMode: 'PREPAID',
  });
  for (const { id } of shipments) {
    await firm.receive('118', { shipmentId: id });
    await firm.invoice(['100']);
  }
  const invoice = await counted(() => firm.invoiceOf(shipments));
  const { id, allocations } = await counted(() =>
    firm.receive('99999', { autoAllocate: true }),
  );
  await counted(() =>
    firm.admin.reversePayment({ id, body: { reason: 'Bounced' } }),
  );
  expect(invoice.payments).toHaveLength(size);
  expect(allocations).toHaveLength(size);
  return counts;
}

it('issues, allocates and reverses in as many queries for 40 as for 2', async () => {
  const few = await queriesFor(2);
  expect(few).not.toContain(0);
  expect(await queriesFor(40)).toEqual(few);
});
