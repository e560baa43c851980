import type { z } from 'zod';
import type { gatewayReportSchema } from '../../src/features/gatewayReports/schemas.ts';
import type { GatewayReservation } from '../../src/features/visitorCars/schemas.ts';
import type { DeviceState, SecurityMode } from '../../src/schemas/state.ts';

export interface Address {
  building: string;
  unit: string;
}

type CommandFields = Address & { commandId: string; deadlineAt: string };

/** Request bodies as a gateway receives them. */
export type GatewayRequest =
  | { operation: 'status' }
  | ({ operation: 'household' } & Address)
  | ({
      operation: 'device-command';
      externalId: string;
      command: DeviceState;
    } & CommandFields)
  | ({ operation: 'security-mode'; mode: SecurityMode } & CommandFields)
  | ({ operation: 'elevator-call'; floor: number } & CommandFields)
  | {
      operation: 'visitor-car';
      reservationId: string;
      reservation: GatewayReservation | null;
    };

type DistributiveOmit<Union, Key extends string> = Union extends unknown
  ? Omit<Union, Key>
  : never;

/** A report without its address. FakeGateway generates `id` and `observedAt` unless they are given. */
export type ReportFields = DistributiveOmit<
  z.input<typeof gatewayReportSchema>,
  keyof Address | 'id' | 'observedAt'
> & {
  id?: string;
  observedAt?: string;
};
