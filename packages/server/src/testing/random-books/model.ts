// A second, plain account of the rules. It shares no code with the product:
// money is whole cents, days are counted from 1 Jan 2027, nothing is stored
// twice, and every figure is added up from the start.

export const dateOf = day =>
  new Date(Date.UTC(2027, 0, 1 + day)).toISOString().slice(0, 10);

export const moneyOf = cents =>
  `${cents < 0 ? '-' : ''}${Math.trunc(Math.abs(cents) / 100)}.${String(Math.abs(cents) % 100).padStart(2, '0')}`;

export const sum = (items, valueOf) =>
  items.reduce((total, item) => total + valueOf(item), 0);

export const withTax = cents => cents + Math.floor((cents * 18 + 50) / 100);

const NEVER = Infinity;

export class Model {
  today = 5;
  periods = [];
  shipments = [];
  documents = [];
  payments = [];
  allocations = [];

  get closedThrough() {
    return this.periods.at(-1)?.end ?? -Infinity;
  }

  get firstOpen() {
    return Math.min(this.closedThrough + 1, this.today);
  }

  isOpenDay(day) {
    return day >= this.firstOpen && day <= this.today;
  }

  addDocument(fields) {
    const posted = Math.max(fields.date, this.firstOpen);
    const document = { ...fields, posted, voided: NEVER };
    this.documents.push(document);
    return document;
  }

  addPayment(fields) {
    const payment = { ...fields, refunds: [], reversed: NEVER, period: null };
    this.payments.push(payment);
    return payment;
  }

  allocated({ payment, document }, day = this.today) {
    const rows = this.allocations.filter(
      row =>
        row.day <= day &&
        (payment ?? row.payment) === row.payment &&
        (document ?? row.document) === row.document,
    );
    return sum(rows, row => row.cents);
  }

  open(document, day = this.today) {
    if (day < document.posted || day >= document.voided) return 0;
    return document.cents - this.allocated({ document }, day);
  }

  kept(payment, day = this.today) {
    if (day < payment.date || day >= payment.reversed) return 0;
    const refunds = payment.refunds.filter(refund => refund.day <= day);
    return payment.cents - sum(refunds, refund => refund.cents);
  }

  unallocated(payment, day = this.today) {
    return this.kept(payment, day) - this.allocated({ payment }, day);
  }

  allocate(payment, document, cents) {
    if (cents === 0) return;
    const takeBacks = this.allocations
      .filter(row => row.payment === payment || row.document === document)
      .filter(row => row.cents < 0)
      .map(row => row.day);
    const day = Math.max(
      payment.date,
      document.posted,
      this.firstOpen,
      ...takeBacks,
    );
    this.allocations.push({ payment, document, cents, day });
    if (this.unallocated(payment) === 0) payment.waiting = false;
  }

  fill(payment, document) {
    const cents = Math.min(this.unallocated(payment), this.open(document));
    this.allocate(payment, document, cents);
  }

  fillOldestFirst(payment) {
    this.documents
      .filter(document => document.party === payment.party)
      .sort((a, b) => a.due - b.due || a.date - b.date)
      .forEach(document => this.fill(payment, document));
  }

  takeBack(payment, document) {
    const cents = -this.allocated({ payment, document });
    if (cents) {
      this.allocations.push({ payment, document, cents, day: this.today });
    }
  }

  /** Receipts that name one of these shipments, and have money left. */
  receiptsFor(shipments) {
    return this.payments.filter(
      payment =>
        shipments.includes(payment.shipment) && this.unallocated(payment) > 0,
    );
  }

  ageing(parties, day) {
    const ofParties = ({ party }) => parties.includes(party);
    const late = (least, most) =>
      sum(this.documents.filter(ofParties), document => {
        const days = day - document.due;
        return days >= least && days <= most ? this.open(document, day) : 0;
      });
    const unallocated = sum(this.payments.filter(ofParties), payment =>
      this.unallocated(payment, day),
    );
    return {
      notDue: moneyOf(late(-Infinity, -1)),
      days0to30: moneyOf(late(0, 30)),
      days31to60: moneyOf(late(31, 60)),
      days61to90: moneyOf(late(61, 90)),
      over90: moneyOf(late(91, Infinity)),
      unallocated: moneyOf(unallocated),
      balance: moneyOf(late(-Infinity, Infinity) - unallocated),
    };
  }
}
