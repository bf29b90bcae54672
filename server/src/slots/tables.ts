import type { Slot } from '@yonkoma/domain/slots/schemas';

export interface SlotTables {
  posting_slots: Slot & { connectionId: string };
}
