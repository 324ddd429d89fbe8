import type { Plan } from '../../api/plans';
import { i18n } from '../../i18n';
import { formatDate, getDeviceTimeZone } from '../../utils/dates';
import { convertToWallTime } from '../../utils/wallTime';

const WEEKDAY_ONLY_RANGE_MS = 6 * 86_400_000;

interface Scheduled {
  startsAt: string;
  timeZone: string;
}

/** Whether the clock in the plan's time zone differs from the device's at the start. */
export function isInOtherTimeZone({ startsAt, timeZone }: Scheduled): boolean {
  const planTime = convertToWallTime(startsAt, timeZone);
  const deviceTime = convertToWallTime(startsAt, getDeviceTimeZone());
  return planTime.date !== deviceTime.date || planTime.time !== deviceTime.time;
}

function formatStart(plan: Scheduled, dayOptions: Intl.DateTimeFormatOptions): string {
  return formatDate(plan.startsAt, {
    ...dayOptions,
    hour: 'numeric',
    minute: '2-digit',
    timeZone: plan.timeZone,
    timeZoneName: isInOtherTimeZone(plan) ? 'short' : undefined,
  });
}

/** Example: "Fri, Jan 15, 7:30 PM", in the plan's time zone, which is named if it is not local. */
export function formatPlanTime(plan: Scheduled): string {
  return formatStart(plan, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** Example: "Fri 7:30 PM" within the next six days, and otherwise as `formatPlanTime`. */
export function formatShortPlanTime(plan: Scheduled, now = Date.now()): string {
  const isSoon = Date.parse(plan.startsAt) - now < WEEKDAY_ONLY_RANGE_MS;
  return isSoon ? formatStart(plan, { weekday: 'short' }) : formatPlanTime(plan);
}

export function formatAttendance(plan: Plan): string {
  const count = plan.responses.filter(({ answer }) => answer === 'yes').length;
  return i18n.t('plans:plan.goingCount', { count });
}

export function getHostName(plan: Plan): string {
  const host = plan.responses.find(({ user }) => user.id === plan.creatorId);
  return host?.user.displayName ?? i18n.t('deletedUser');
}
