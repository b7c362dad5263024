import { type WidgetFamily, type WidgetTimelineEntry } from "expo-widgets";

import { WIDGET_URL } from "@/core/services/widget-publisher";
import { addDays, getZonedInstant } from "@/domain/dates";
import { getWidgetContent, type WidgetContent } from "@/domain/widget-content";
import { SNAPSHOT_LIFETIME_DAYS, type WidgetSnapshot } from "@/domain/widget-snapshot";

import { type TimelineProps } from "./ios-widget";
import { createHomeScreenLayout } from "../layout/home-screen-layout";
import {
  createCircularLayout,
  createInlineLayout,
  createRectangularLayout,
} from "../layout/lock-screen-layouts";
import { type WidgetLayout } from "../layout/widget-nodes";
import { WIDGET_PALETTES } from "../layout/widget-palettes";
import { formatSpokenSummary } from "../layout/widget-text";

export type SupportedFamily = Exclude<WidgetFamily, "systemExtraLarge">;

/**
 * A timeline serves every phone. The widths are those of a 375 × 667 phone, so that text fits there.
 * The heights are those of a 390 × 844 phone; the layouts allow for Android's taller lines.
 */
export function createIosLayouts(content: WidgetContent): Record<SupportedFamily, WidgetLayout> {
  return {
    systemSmall: createHomeScreenLayout(content, { width: 116, height: 126 }),
    systemMedium: createHomeScreenLayout(content, { width: 289, height: 126 }),
    systemLarge: createHomeScreenLayout(content, { width: 289, height: 322 }),
    accessoryCircular: createCircularLayout(content),
    accessoryRectangular: createRectangularLayout(content),
    accessoryInline: createInlineLayout(content),
  };
}

/** The props are stored in `UserDefaults`, which rejects null. */
function createTimelineProps(content: WidgetContent): TimelineProps {
  return {
    layouts: createIosLayouts(content),
    palettes: WIDGET_PALETTES,
    spokenSummary: formatSpokenSummary(content),
    url: WIDGET_URL,
  };
}

/**
 * Returns one entry for each local midnight of the snapshot's lifetime, from today's, and a last
 * one for the stale state. The widget extension only replays stored entries.
 */
export function createWidgetTimeline(
  snapshot: WidgetSnapshot,
  timeZone: string,
): WidgetTimelineEntry<TimelineProps>[] {
  return Array.from({ length: SNAPSHOT_LIFETIME_DAYS + 2 }, (_entry, dayIndex) => {
    const date = addDays(snapshot.createdOn, dayIndex);
    return {
      date: new Date(getZonedInstant(date, 0, timeZone)),
      props: createTimelineProps(getWidgetContent(snapshot, date)),
    };
  });
}
