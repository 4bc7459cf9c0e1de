import {
  countOf,
  EMPTY_SHEET_MESSAGE,
  formatCargo,
  type LoadingSheet,
  type ShipmentBrief,
} from '@haulbook/data';

import { useAction } from '@app/api';
import { dialogs, useFormat } from '@app/components';
import { useAppNavigation } from '@app/navigation';

export function useSheetActions({ id, number, branchCode }: LoadingSheet) {
  const navigation = useAppNavigation();
  const format = useFormat();
  const readSheet = useAction('getLoadingSheet');
  const finaliseSheet = useAction('finaliseLoadingSheet');
  const transferSheet = useAction('transferLoadingSheet');
  const takeOffSheet = useAction('takeOffLoadingSheet');
  const deleteSheet = useAction('deleteLoadingSheet');

  /** Asks with the server's totals, which hold every loader's ticks. */
  async function confirmLoad(verb: string, outcome: string) {
    const sheet = await readSheet({ id });
    const count = sheet.shipmentIds.length;
    if (count === 0) {
      await dialogs.alert({
        title: 'Nothing is loaded',
        message: EMPTY_SHEET_MESSAGE,
      });
      return false;
    }
    return dialogs.confirm({
      title: `${verb} ${countOf(count, 'shipment')}?`,
      message: `${formatCargo(sheet, format)} on ${sheet.vehicleNo}. ${outcome}`,
      confirmLabel: verb,
    });
  }

  return {
    async finalise() {
      if (await confirmLoad('Finalise', 'Nothing can be added afterwards.')) {
        await finaliseSheet({ id });
      }
    },

    async transfer() {
      const outcome = `All of it will be at ${branchCode}, ready for delivery.`;
      if (await confirmLoad('Transfer', outcome)) await transferSheet({ id });
    },

    async takeOff(shipment: ShipmentBrief) {
      const isConfirmed = await dialogs.confirm({
        title: `Take ${shipment.waybill} off this sheet?`,
        message: `It stays at ${branchCode}, and can go on another sheet.`,
        confirmLabel: 'Take off',
        destructive: true,
      });
      if (!isConfirmed) return;
      await takeOffSheet({ id, body: { shipmentIds: [shipment.id] } });
    },

    async remove() {
      const isConfirmed = await dialogs.confirm({
        title: `Delete ${number}?`,
        message: 'Its shipments can then go on other sheets.',
        confirmLabel: 'Delete',
        destructive: true,
      });
      if (!isConfirmed) return;
      await deleteSheet({ id });
      navigation.popTo('Home', {
        screen: 'Operations',
        params: { section: 'loading' },
      });
    },
  };
}
