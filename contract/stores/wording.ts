import type { Bilingual, Language } from "../language";
import { seoulDay } from "../time/seoul";
import {
  type DayHours,
  type OpenState,
  type Schedule,
  type Weekday,
  currentOpening,
  weekdayOf,
  weekdays,
} from "./hours";
import { type ServiceName, type Services, serviceNames } from "./store";

// The app's store screen and the public page say these things alike.

export const openStateWords: Record<OpenState, Bilingual> = {
  open: { ko: "영업 중", en: "Open" },
  break: { ko: "브레이크 타임", en: "On a break" },
  closed: { ko: "영업 종료", en: "Closed" },
};

export const serviceWords: Record<ServiceName, Bilingual> = {
  stamps: { ko: "적립", en: "Rewards" },
  waitlist: { ko: "웨이팅", en: "Waitlist" },
  order: { ko: "주문", en: "Ordering" },
  coupons: { ko: "쿠폰", en: "Coupons" },
};

export const weekdayWords: Record<Weekday, Bilingual> = {
  mon: { ko: "월", en: "Mon" },
  tue: { ko: "화", en: "Tue" },
  wed: { ko: "수", en: "Wed" },
  thu: { ko: "목", en: "Thu" },
  fri: { ko: "금", en: "Fri" },
  sat: { ko: "토", en: "Sat" },
  sun: { ko: "일", en: "Sun" },
};

const datesOffShown = 5;

export function servicesOffered(services: Services, language: Language): string[] {
  return serviceNames.filter((name) => services[name]).map((name) => serviceWords[name][language]);
}

export function openingWords(day: DayHours | undefined): Bilingual {
  if (!day) return { ko: "휴무", en: "Closed" };
  const { open, close } = day;
  if (open === close || (open === "00:00" && close === "24:00")) {
    return { ko: "24시간", en: "24 hours" };
  }
  if (close > open) return { ko: `${open}–${close}`, en: `${open}–${close}` };
  return { ko: `${open}–다음 날 ${close}`, en: `${open}–${close} next day` };
}

/** A line for each weekday, or none for a store that has not set its hours. */
export function describeWeek(schedule: Schedule, now: Date, language: Language) {
  if (!hasHours(schedule)) return [];
  const date = currentOpening(schedule, now)?.businessDay ?? seoulDay(now);
  const today = weekdayOf(date);
  return weekdays.map((weekday) => {
    const isOff = weekday === today && schedule.datesOff.includes(date);
    const day = isOff ? undefined : schedule.hours[weekday];
    const pause = day?.break;
    return {
      name: weekdayWords[weekday][language],
      isToday: weekday === today,
      opening: openingWords(day)[language],
      pause:
        pause && `${{ ko: "브레이크 타임", en: "Break" }[language]} ${pause.start}–${pause.end}`,
    };
  });
}

export function nextDatesOff({ datesOff }: Schedule, now: Date): string[] {
  const today = seoulDay(now);
  return datesOff
    .filter((date) => date >= today)
    .sort()
    .slice(0, datesOffShown);
}

/** A store without hours is not known to be closed. */
export function hasHours({ hours }: Pick<Schedule, "hours">): boolean {
  return Object.keys(hours).length > 0;
}
