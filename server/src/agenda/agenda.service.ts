import { Injectable } from '@nestjs/common';
import type { Member } from '../access/principals.js';
import { BookingPresenter, toBookingCore } from '../bookings/booking-presenter.js';
import { assertDayCount } from '../http/date-range.js';
import { LIMITS } from '../http/limits.js';
import { createNotFoundError } from '../http/problem.js';
import { PhotosService } from '../photos/photos.service.js';
import { toTimeOff } from '../schedules/time-off-mapper.js';
import { Clock } from '../time/clock.js';
import { toPeriod } from '../time/wall-clock.js';
import { formatLocalDate, formatZonedInstant } from '../time/zoned-time.js';
import { buildAgendaDays } from './agenda-days.js';
import { AgendaRepository } from './agenda.repository.js';
import type { Agenda, AgendaQuery } from './agenda.schemas.js';

@Injectable()
export class AgendaService {
  constructor(
    private readonly repository: AgendaRepository,
    private readonly bookingPresenter: BookingPresenter,
    private readonly photos: PhotosService,
    private readonly clock: Clock,
  ) {}

  async getAgenda({ businessId, timeZone }: Member, query: AgendaQuery): Promise<Agenda> {
    const now = this.clock.getNow();
    const today = formatLocalDate(now, timeZone);
    const { startDate = today, endDate = startDate, staffId = null } = query;
    const dates = { startDate, endDate };
    assertDayCount(dates, LIMITS.agendaRangeDays);

    const period = toPeriod(dates, timeZone);
    const { bookingRows, timeOffRows, ...business } = await this.repository.getAgenda(
      businessId,
      period,
      staffId,
    );
    if (staffId && !business.members.some(({ id }) => id === staffId))
      throw createNotFoundError('staffId', staffId);

    const bookedStaffIds = new Set(bookingRows.map((row) => row.staffId));
    const members = business.members.filter(({ id, active }) => active || bookedStaffIds.has(id));
    const timeOff = timeOffRows.map((row) => toTimeOff(row, timeZone));
    return {
      timeZone,
      now: formatZonedInstant(now, timeZone),
      today,
      hours: business.hours,
      staff: members.map(({ id, name, photoId, active, acceptsBookings }) => ({
        id,
        displayName: name,
        photoUrl: this.photos.getThumbnailUrl(photoId),
        active,
        acceptsBookings,
      })),
      days: buildAgendaDays({ business, members, dates, timeOffRows }),
      // A spread here would make each row several times as expensive to build and to serialize.
      bookings: bookingRows.map((row) =>
        Object.assign(toBookingCore(row, timeZone), {
          client: this.bookingPresenter.toClient(row, row),
          isPaid: row.isPaid,
        }),
      ),
      timeOff: timeOff.filter((entry) => entry.staffId !== null),
      closures: timeOff.filter((entry) => entry.staffId === null),
    };
  }
}
