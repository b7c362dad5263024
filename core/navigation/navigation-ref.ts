import { createNavigationContainerRef } from "@react-navigation/native";

import { type StackParamList } from "./routes";

/** For code above the navigator. Screens use `useNavigation`. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
