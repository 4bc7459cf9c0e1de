export { checkInvoiceNumbering } from './numbering';
export { countInvoices, listInvoices } from './queries';
