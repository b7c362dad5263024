import { App } from "@/app/app";
import { type Services } from "@/core/services/services";
import { randomUUID } from "expo-crypto";
import { useEffect, useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { registerDevMenu } from "./dev-menu";
import { devOptionsSchema, type DevOptions } from "./dev-options";
import { createDevServices } from "./dev-services";
import { WidgetGallery } from "./widget-gallery/widget-gallery";

function readInitialOptions(): DevOptions {
  return Platform.OS === "web"
    ? devOptionsSchema.parse(Object.fromEntries(new URLSearchParams(location.search)))
    : {};
}

export function DevApp(): ReactElement | null {
  const [options, setOptions] = useState(readInitialOptions);
  const [launch, setLaunch] = useState<{ id: string; services: Services } | null>(null);

  useEffect(() => {
    void createDevServices(options).then((services) => {
      // Launch timings start here, after the sample wallet is generated and stored.
      performance.mark("services-ready");
      setLaunch({ id: randomUUID(), services });
    });
    if (Platform.OS !== "web") {
      registerDevMenu(options, setOptions);
    }
  }, [options]);

  if (!launch) {
    return null;
  }
  return options.widgetDate ? (
    <WidgetGallery key={launch.id} services={launch.services} date={options.widgetDate} />
  ) : (
    <App key={launch.id} services={launch.services} />
  );
}
