import { getAppointmentInterval } from './intervals';
import type { AppointmentSummary } from './schedule';
import { getMinuteRange, MINUTES_PER_DAY, type MinuteRange } from './slots';

/** A shorter appointment is drawn this long, so that it can be read and tapped. */
const MIN_BLOCK_MINUTES = 30;
/** Cancelled blocks keep to this fraction of the day's width, on the right, so their slots can still be tapped. */
const CANCELLED_LANE_WIDTH = 0.4;

interface BlockRange extends MinuteRange {
  appointment: AppointmentSummary;
}

/** Fractions of the day's width. */
interface Lane {
  left: number;
  width: number;
}

type BlockLayout = BlockRange & Lane;

function getBlockRange(appointment: AppointmentSummary, day: Date): BlockRange {
  const range = getMinuteRange(getAppointmentInterval(appointment), day);
  const startMinute = Math.min(range.startMinute, MINUTES_PER_DAY - MIN_BLOCK_MINUTES);
  return { appointment, startMinute, endMinute: Math.max(range.endMinute, startMinute + MIN_BLOCK_MINUTES) };
}

/** Splits `ranges`, which are sorted by start, into groups that are connected by overlaps. */
function groupOverlappingRanges(ranges: BlockRange[]): BlockRange[][] {
  const groups: BlockRange[][] = [];
  let groupEndMinute = 0;
  for (const range of ranges) {
    const currentGroup = groups.at(-1);
    if (currentGroup && range.startMinute < groupEndMinute) currentGroup.push(range);
    else groups.push([range]);
    groupEndMinute = Math.max(groupEndMinute, range.endMinute);
  }
  return groups;
}

/** Divides `lane` into equal columns, and puts each range in the first column that is free at its start. */
function assignColumns(ranges: BlockRange[], lane: Lane): BlockLayout[] {
  const columns: BlockRange[][] = [];
  for (const range of ranges) {
    const freeColumn = columns.find((column) => column.every(({ endMinute }) => endMinute <= range.startMinute));
    if (freeColumn) freeColumn.push(range);
    else columns.push([range]);
  }
  const width = lane.width / columns.length;
  return columns.flatMap((column, index) =>
    column.map((range) => ({ ...range, left: lane.left + index * width, width })),
  );
}

function layOutGroup(ranges: BlockRange[]): BlockLayout[] {
  const cancelledRanges = ranges.filter(({ appointment }) => appointment.status === 'cancelled');
  const otherRanges = ranges.filter(({ appointment }) => appointment.status !== 'cancelled');
  const mainLaneWidth = cancelledRanges.length > 0 ? 1 - CANCELLED_LANE_WIDTH : 1;
  return [
    ...assignColumns(otherRanges, { left: 0, width: mainLaneWidth }),
    ...assignColumns(cancelledRanges, { left: mainLaneWidth, width: CANCELLED_LANE_WIDTH }),
  ];
}

function compareStartMinutes(range: MinuteRange, otherRange: MinuteRange): number {
  return range.startMinute - otherRange.startMinute;
}

/** Positions the `appointments` that intersect `day` so that no block covers another. Sorted by start. */
export function layOutBlocks(appointments: AppointmentSummary[], day: Date): BlockLayout[] {
  const ranges = appointments.map((appointment) => getBlockRange(appointment, day)).sort(compareStartMinutes);
  return groupOverlappingRanges(ranges).flatMap(layOutGroup).sort(compareStartMinutes);
}
