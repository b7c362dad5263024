import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";

import { useDispatch, useWallet } from "@/core/store/hooks";
import { updateSettings } from "@/domain/actions/settings";
import { getReminderDays } from "@/domain/free-tier";
import { type Settings } from "@/domain/schemas/wallet";
import { ListGroup, MenuRow } from "@/shared/components/list";
import { type Option } from "@/shared/components/option";
import { reportResult } from "@/shared/feedback/toast-store";
import { OptionSheet } from "@/shared/overlays/option-sheet";
import { formatLeadTime } from "@/shared/reminders/reminder-labels";

const APPEARANCE_OPTIONS: readonly Option<Settings["appearance"]>[] = [
  { value: "system", label: "System", description: "Matches your phone", icon: "cellphone" },
  { value: "light", label: "Light", icon: "white-balance-sunny" },
  { value: "dark", label: "Dark", icon: "weather-night" },
];

export function PreferencesSection(): ReactElement {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const wallet = useWallet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { appearance = "system", notificationsGranted } = wallet.settings;
  return (
    <>
      <ListGroup>
        <MenuRow
          icon="bell-outline"
          label="Remind me"
          value={notificationsGranted ? formatLeadTime(getReminderDays(wallet)) : "Off"}
          onPress={() => navigation.navigate("Reminders")}
        />
        <MenuRow
          icon="theme-light-dark"
          label="Appearance"
          value={APPEARANCE_OPTIONS.find(({ value }) => value === appearance)?.label}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <OptionSheet
          title="Appearance"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={(value) => reportResult(dispatch(updateSettings, { appearance: value }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
