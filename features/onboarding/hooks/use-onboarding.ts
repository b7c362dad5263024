import { useState } from "react";

import { useDispatch } from "@/core/store/hooks";
import { updateSettings } from "@/domain/actions/settings";
import { useRequestReminderPermission } from "@/shared/reminders/use-reminder-permission";

interface Onboarding {
  readonly isFinishing: boolean;
  /** Asks for the notification permission, then opens the Wallet whatever the answer. */
  readonly finishOnboarding: () => Promise<void>;
}

export function useOnboarding(): Onboarding {
  const dispatch = useDispatch();
  const requestPermission = useRequestReminderPermission();
  const [isFinishing, setIsFinishing] = useState(false);

  async function finishOnboarding(): Promise<void> {
    setIsFinishing(true);
    await requestPermission();
    dispatch(updateSettings, { hasOnboarded: true });
  }

  return { isFinishing, finishOnboarding };
}
