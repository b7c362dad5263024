import { create } from "zustand";

/** True from a tap on a notification until the app next goes to the background. */
export const useNotificationOpenStore = create(() => ({ isOpenedFromNotification: false }));
