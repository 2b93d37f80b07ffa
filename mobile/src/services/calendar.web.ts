import type { CalendarEvent } from './calendar';
import { shareFile } from './sharing';

const moment = (date: Date) => date.toISOString().replace(/[-:]|\.\d+/g, '');
const text = (value: string) => value.replace(/[\\;,]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
/** A line may hold 75 bytes, and a character takes up to four. */
const fold = (line: string) => line.match(/[ -~]{19,74}|.{1,18}/gsu)?.join('\r\n ');

/** A browser has no calendar, so the event is handed over as an iCalendar file. */
export function addToCalendar(event: CalendarEvent): Promise<void> {
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//govproc//EN',
    'BEGIN:VEVENT',
    `UID:${event.id}`,
    `DTSTAMP:${moment(new Date())}`,
    `DTSTART:${moment(event.startDate)}`,
    `DTEND:${moment(event.endDate)}`,
    `SUMMARY:${text(event.title)}`,
    `LOCATION:${text(event.location)}`,
    `DESCRIPTION:${text(event.notes)}`,
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  const content = `${lines.map(fold).join('\r\n')}\r\n`;
  return shareFile({ name: 'appointment.ics', mime: 'text/calendar', content });
}
