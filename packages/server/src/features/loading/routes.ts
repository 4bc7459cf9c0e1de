import { loadingRoutes, sheetTickRoutes } from '@haulbook/data';

import { auditSubject, implement } from '../../http';

import { getSheetChecklist, lookUpForSheet } from './checklist';
import {
  addToLoadingSheet,
  createLoadingSheet,
  deleteLoadingSheet,
  removeFromLoadingSheet,
  updateLoadingSheet,
} from './editing';
import {
  finaliseLoadingSheet,
  takeOffLoadingSheet,
  transferLoadingSheet,
} from './finalising';
import { getLoadingSheetPdf } from './pdf';
import { getLoadingSheet, getSheetTally, listLoadingSheets } from './queries';

export const loadingEndpoints = [
  ...implement(
    loadingRoutes,
    {
      listLoadingSheets,
      getLoadingSheet: (store, { id }) => getLoadingSheet(store, id),
      getSheetChecklist,
      lookUpForSheet,
      getLoadingSheetPdf,
      createLoadingSheet,
      updateLoadingSheet,
      deleteLoadingSheet,
      finaliseLoadingSheet,
      takeOffLoadingSheet,
      transferLoadingSheet,
    },
    auditSubject({
      read: getLoadingSheet,
      label: sheet => sheet.number,
      fields: [
        'branchCode',
        'destCode',
        'vehicleNo',
        'vendorName',
        'totalPackages',
        'totalWeightKg',
        'status',
        'manifestNumber',
      ],
    }),
  ),
  ...implement(
    sheetTickRoutes,
    {
      getSheetTally: (store, { id }) => getSheetTally(store, id),
      addToLoadingSheet,
      removeFromLoadingSheet,
    },
    auditSubject({
      read: getSheetTally,
      label: sheet => sheet.number,
      fields: ['shipmentCount', 'totalPackages', 'totalWeightKg'],
    }),
  ),
];
