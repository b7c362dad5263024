import { App } from "@/app/app";
import { FONT_FAMILIES } from "@/config/design-tokens";
import { type Services } from "@/core/services/services";
import { type LocalDate } from "@/domain/dates";
import { getWidgetContent } from "@/domain/widget-content";
import { type WidgetSnapshot } from "@/domain/widget-snapshot";
import { LinearGradient } from "expo-linear-gradient";
import { useState, type ReactElement } from "react";
import { ScrollView, StyleSheet, Text, View } from "react-native";

import { GALLERY_DEVICES } from "./gallery-devices";
import { WidgetFrame } from "./widget-frame";

const WALLPAPER_GRADIENT = ["#2B4162", "#5F5287", "#B8768A"] as const;

interface WidgetGalleryProps {
  readonly services: Services;
  readonly date: LocalDate;
}

/** Runs the app hidden, and draws each widget as it is on `date` from the published snapshot. */
export function WidgetGallery({ services, date }: WidgetGalleryProps): ReactElement {
  const [snapshot, setSnapshot] = useState<WidgetSnapshot>();
  const [appServices] = useState<Services>(() => ({
    ...services,
    widgetPublisher: { publishSnapshot: async (nextSnapshot) => setSnapshot(nextSnapshot) },
  }));
  const content = getWidgetContent(snapshot, date);
  return (
    <LinearGradient colors={WALLPAPER_GRADIENT} style={styles.wallpaper}>
      <View style={styles.hidden}>
        <App services={appServices} />
      </View>
      <ScrollView contentContainerStyle={styles.devices}>
        {GALLERY_DEVICES.map(({ name, widgets, lineHeightRatio }) => (
          <View key={name} style={styles.device}>
            <Text style={styles.deviceName}>{name}</Text>
            {widgets.map((widget, index) => (
              <WidgetFrame
                key={index}
                widget={widget}
                content={content}
                lineHeightRatio={lineHeightRatio}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  wallpaper: { flex: 1 },
  hidden: { display: "none" },
  devices: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    justifyContent: "center",
    gap: 16,
    paddingVertical: 48,
  },
  device: { width: 350, flexDirection: "row", flexWrap: "wrap", gap: 12 },
  deviceName: { width: "100%", fontFamily: FONT_FAMILIES.semibold, color: "#FFFFFFBF" },
});
