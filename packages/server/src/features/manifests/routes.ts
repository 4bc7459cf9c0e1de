import { manifestRoutes } from '@haulbook/data';

import { auditSubject, implement } from '../../http';

import { createManifest, deleteManifest, updateManifest } from './editing';
import { getManifestPdf } from './pdf';
import { getManifest, listManifests } from './queries';
import { dispatchManifest, receiveManifest } from './travel';

export const manifestEndpoints = implement(
  manifestRoutes,
  {
    listManifests,
    getManifest: (store, { id }) => getManifest(store, id),
    getManifestPdf,
    createManifest,
    updateManifest,
    deleteManifest,
    dispatchManifest,
    receiveManifest,
  },
  auditSubject({
    read: getManifest,
    label: manifest => manifest.number,
    fields: [
      'originCode',
      'destCode',
      'departAt',
      'vehicleNo',
      'vendorName',
      'vendorCost',
      'totalPackages',
      'status',
    ],
  }),
);
