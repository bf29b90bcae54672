import { DomainError } from '../common/errors';
import { mapInSlices } from '../common/time-slices';
import { parseDateTime } from './parse-date';
import type { DateOrder } from './schemas';

/**
 * A date such as 15/03/2027 settles the order for the whole file. When none does, or two disagree,
 * the user has to say.
 */
export async function inferDateOrder(
  cells: { rowNumber: number; value: string }[],
): Promise<DateOrder> {
  const readings = await mapInSlices(cells, (cell) => ({
    ...cell,
    dayFirst: parseDateTime(cell.value, 'day_first')?.date,
    monthFirst: parseDateTime(cell.value, 'month_first')?.date,
  }));
  const orderDependent = readings.filter(({ dayFirst, monthFirst }) => dayFirst !== monthFirst);
  if (orderDependent.length === 0) return 'day_first';

  const hasDayFirstDate = orderDependent.some(({ monthFirst }) => !monthFirst);
  const hasMonthFirstDate = orderDependent.some(({ dayFirst }) => !dayFirst);
  if (hasDayFirstDate !== hasMonthFirstDate) return hasDayFirstDate ? 'day_first' : 'month_first';

  const { rowNumber, value } =
    orderDependent.find(({ dayFirst, monthFirst }) => dayFirst && monthFirst) ?? orderDependent[0]!;
  throw new DomainError(
    'csv_date_order_required',
    `dateOrder must be day_first or month_first (rowNumber=${rowNumber}, value=${value})`,
    { rowNumber, value },
  );
}
