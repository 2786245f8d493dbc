import { Injectable } from '@nestjs/common';
import { RealtimeGateway } from '../realtime/realtime.gateway.js';

@Injectable()
export class BusinessEvents {
  constructor(private readonly realtime: RealtimeGateway) {}

  /** Refreshes the members' open agendas after a change to hours, time off or the team. */
  emitScheduleChanged(businessId: string): void {
    this.realtime.emitAfterCommit([`business:${businessId}`], 'schedule:changed', { businessId });
  }
}
