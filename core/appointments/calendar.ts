/** Groups slots under the `YYYY-MM-DD` that each starts on in a time zone, keeping their order. */
export function slotsByDay<Timed extends { startsAt: string }>(slots: Timed[], timeZone: string) {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const days = new Map<string, Timed[]>();
  for (const slot of slots) {
    const [month, day, year] = format.format(new Date(slot.startsAt)).split('/');
    const date = `${year}-${month}-${day}`;
    const sameDay = days.get(date) ?? [];
    sameDay.push(slot);
    days.set(date, sameDay);
  }
  return days;
}

/** The dates of a `YYYY-MM` in rows of seven, null outside it. `firstWeekday` is 0 for Sunday. */
export function weeksOf(month: string, firstWeekday: number): (string | null)[][] {
  const day = new Date(`${month}-01`);
  day.setUTCDate(1 - ((day.getUTCDay() - firstWeekday + 7) % 7));
  const weeks: (string | null)[][] = [];
  do {
    weeks.push(
      Array.from({ length: 7 }, () => {
        const date = day.toISOString().slice(0, 10);
        day.setUTCDate(day.getUTCDate() + 1);
        return date.startsWith(month) ? date : null;
      }),
    );
  } while (day.toISOString().startsWith(month));
  return weeks;
}
