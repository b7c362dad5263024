import { captureState } from "./capture";

captureState("onboarding", { isDense: true });
