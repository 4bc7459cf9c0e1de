// One line for each feature: the `Screens` that its entry exports.
export { auditScreens } from '@app/features/audit';
export { authScreens } from '@app/features/auth';
export { billScreens } from '@app/features/bills';
export { branchScreens } from '@app/features/branches';
export { invoiceScreens } from '@app/features/invoices';
export { loadingScreens } from '@app/features/loading';
export { manifestScreens } from '@app/features/manifests';
export { organisationScreens } from '@app/features/organisations';
export { outstandingScreens } from '@app/features/outstanding';
export { partyScreens } from '@app/features/parties';
export { paymentScreens } from '@app/features/payments';
export { pickupScreens } from '@app/features/pickups';
export { reconciliationScreens } from '@app/features/reconciliation';
export { shipmentScreens } from '@app/features/shipments';
export { staffScreens } from '@app/features/staff';
export { syncScreens } from '@app/features/sync';
